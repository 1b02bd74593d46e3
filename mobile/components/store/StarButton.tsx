import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useStar } from '@/hooks/useStars';

export function StarButton({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const { starred, toggle } = useStar(store.id);
  return (
    <IconButton
      role="checkbox"
      aria-checked={starred}
      label={t('stores.star', { store: store.name })}
      icon={starred ? 'star' : 'star-outline'}
      color={starred ? 'star' : 'textSecondary'}
      onPress={toggle}
    />
  );
}
