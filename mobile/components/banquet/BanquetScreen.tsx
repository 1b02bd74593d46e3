import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/ui/Missing';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useCatalog';
import { BanquetForm } from './BanquetForm';

export function BanquetScreen(): ReactElement {
  const { t } = useTranslation();
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  const stores = useStores();
  const store = stores.data?.find(({ id }) => id === storeId);
  if (store?.banquetEnabled) return <BanquetForm key={store.id} store={store} />;
  return (
    <Screen title={t('banquet.title')}>
      <Missing source={stores} title={t('banquet.unavailable')} />
    </Screen>
  );
}
