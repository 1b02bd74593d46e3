import type { StoreFilter } from '@restaurant-coupon/core/stores/filters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import type { StoreFinder } from '@/hooks/useStoreFinder';
import { FEATURE_ICONS } from './featureIcons';

interface Props {
  offered: readonly StoreFilter[];
  finder: StoreFinder;
}

export function FilterChips({ offered, finder }: Props): ReactElement[] {
  const { t } = useTranslation();
  return offered.map((filter) => (
    <Chip
      key={filter}
      role="checkbox"
      label={t(`stores.${filter}`)}
      icon={FEATURE_ICONS[filter]}
      selected={finder.filters.includes(filter)}
      onPress={() => finder.toggleFilter(filter)}
    />
  ));
}
