import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/ui/Missing';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useCatalog';
import { StorePage } from './StorePage';

export function StoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const stores = useStores();
  const store = stores.data?.find((candidate) => candidate.id === id);
  if (store) return <StorePage store={store} />;
  return (
    <Screen title={t('stores.detailTitle')}>
      <Missing source={stores} title={t('stores.gone')} />
    </Screen>
  );
}
