import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StoreLocator } from '@/components/map/StoreLocator';
import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { chain } from '@/constants/chain';
import { spacing } from '@/constants/layout';
import { useCanCall } from '@/hooks/useCanCall';
import { useLanguage } from '@/hooks/useLanguage';
import { everyMinute, useNow } from '@/hooks/useNow';
import { canShowMap } from '@/services/mapSupport';
import { callStore, dialledNumber, routeToStore, sendToCarNavigation } from '@/services/outsideApps';
import { openBanquetForm } from '@/utils/storeRoutes';
import { HoursTable } from './HoursTable';
import { MyStoreRow } from './MyStoreRow';
import { ServiceTags } from './ServiceTags';
import { StarButton } from './StarButton';
import { StoreCoupons } from './StoreCoupons';
import { StoreSummary } from './StoreSummary';

export function StorePage({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(everyMinute);
  const fullName = `${chain.name[useLanguage()]} ${store.name}`;
  const canCall = useCanCall() && dialledNumber(store.phone) !== '';

  const footer = (
    <View style={styles.actions}>
      {canCall && (
        <Button
          label={t('stores.call')}
          icon="call"
          variant="secondary"
          onPress={() => void callStore(store)}
          style={styles.action}
        />
      )}
      <Button
        label={t('stores.route')}
        icon="navigate"
        onPress={() => void routeToStore(store)}
        style={styles.action}
      />
    </View>
  );

  return (
    <Screen title={t('stores.detailTitle')} headerRight={<StarButton store={store} />} footer={footer}>
      {canShowMap() && <StoreLocator store={store} />}
      <StoreSummary store={store} now={now} />
      <RowGroup>
        {store.banquetEnabled && (
          <Row icon="beer-outline" label={t('stores.banquet')} onPress={() => openBanquetForm(store)} />
        )}
        <Row
          icon="car-outline"
          label={t('stores.carNavigation')}
          onPress={() => void sendToCarNavigation(store, fullName)}
        />
        <MyStoreRow store={store} />
      </RowGroup>
      {store.hours.length > 0 && (
        <Section title={t('stores.hours')}>
          <HoursTable store={store} now={now} />
        </Section>
      )}
      <ServiceTags store={store} />
      <StoreCoupons store={store} now={now} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexBasis: 130, flexGrow: 1 },
});
