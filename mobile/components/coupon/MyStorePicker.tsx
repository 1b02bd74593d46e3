import type { Store } from '@restaurant-coupon/core/contract/catalog';
import { indexNames } from '@restaurant-coupon/core/stores/nameSearch';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { controlStyles } from '@/components/form/Field';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Pending';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { useStores } from '@/hooks/useCatalog';
import { setMyStore, useMyStore } from '@/hooks/useMyStore';
import { useStarredIds } from '@/hooks/useStars';
import { goBack } from '@/utils/navigation';

function choose(store: Store | null): void {
  setMyStore(store);
  goBack();
}

export function MyStorePicker(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const myStore = useMyStore();
  const [query, setQuery] = useState('');
  const starredIds = useStarredIds();
  const listings = useMemo(() => {
    const all = stores.data ?? [];
    const starredFirst = [
      ...all.filter(({ id }) => starredIds.has(id)),
      ...all.filter(({ id }) => !starredIds.has(id)),
    ];
    return starredFirst.map((store) => ({ store, km: null }));
  }, [stores.data, starredIds]);
  const searching = query.trim() !== '';
  const search = useMemo(() => (searching ? indexNames(listings) : undefined), [listings, searching]);
  return (
    <Screen
      title={t('coupons.myStore')}
      scroll={false}
      footer={
        myStore && <Button variant="plain" label={t('coupons.clearMyStore')} onPress={() => choose(null)} />
      }
    >
      <TextInput
        aria-label={t('coupons.storeName')}
        placeholder={t('coupons.storeName')}
        placeholderTextColor={colors.textSecondary}
        onChangeText={setQuery}
        style={[controlStyles.box, styles.input]}
      />
      <View role="radiogroup" aria-label={t('coupons.myStore')} style={styles.list}>
        <List
          data={search?.(query) ?? listings}
          keyExtractor={({ store }) => store.id}
          renderItem={({ item: { store } }) => (
            <Row
              label={store.name}
              detail={store.address}
              checked={store.id === myStore?.id}
              onPress={() => choose(store)}
            />
          )}
          ListEmptyComponent={
            stores.data ? (
              <EmptyState icon="search-outline" title={t('coupons.noStoreMatch')} />
            ) : (
              <Pending source={stores} />
            )
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.input, color: colors.text, margin: GUTTER, paddingHorizontal: spacing.lg },
  list: { flex: 1 },
});
