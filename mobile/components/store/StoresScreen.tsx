import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListFinder } from '@/components/store/ListFinder';
import { MapFinder } from '@/components/store/MapFinder';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useCatalog';
import { canShowMap } from '@/services/mapSupport';

export function StoresScreen(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const Finder = canShowMap() ? MapFinder : ListFinder;
  return (
    <Screen tab scroll={false} title={t('stores.title')}>
      {stores.data ? <Finder stores={stores.data} /> : <Pending source={stores} />}
    </Screen>
  );
}
