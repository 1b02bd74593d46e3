import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StorePage } from '@/components/store/StorePage';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useCatalog';

export default function StoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const stores = useStores();
  const store = stores.data?.find((candidate) => candidate.id === id);
  if (store) return <StorePage store={store} />;

  // An old copy of the list cannot tell a closed store from one that has just opened.
  const gone = stores.data !== undefined && !stores.fetching && !stores.failed;
  return (
    <Screen title={t('stores.detailTitle')}>
      {gone ? (
        <EmptyState
          icon="storefront-outline"
          title={t('stores.goneTitle')}
          body={t('stores.goneBody')}
          action={{ label: t('stores.findAnother'), onPress: () => router.dismissTo('/stores') }}
        />
      ) : (
        <Pending source={stores} />
      )}
    </Screen>
  );
}
