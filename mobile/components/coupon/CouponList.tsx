import type { Offer } from '@restaurant-coupon/core/coupons/offers';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { CouponGridSkeleton } from '@/components/skeletons/CouponGridSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Pending';
import { GUTTER, spacing } from '@/constants/layout';
import { useBookmarkedIds } from '@/hooks/useBookmarks';
import { useCramped } from '@/hooks/useCramped';
import { useToday } from '@/hooks/useNow';
import { useBenefitOffers, useCouponOffers } from '@/hooks/useOffers';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { CouponCard } from './CouponCard';
import { type CouponFilter, CouponListHeader } from './CouponListHeader';

/** As many as a phone shows under the list's header. */
const FIRST_ROWS = 3;

export function CouponList(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<CouponFilter>('all');
  const coupons = useCouponOffers();
  const benefits = useBenefitOffers();
  const bookmarkedIds = useBookmarkedIds();
  const today = useToday();
  const columns = useCramped() ? 1 : 2;
  const pull = usePullToRefresh(() => Promise.all([coupons.refresh(), benefits.refresh()]));
  useRefreshOnFocus(coupons.refresh);
  useRefreshOnFocus(benefits.refresh);

  const offers = useMemo(() => {
    const regular = coupons.data ?? [];
    if (filter === 'all') return [...(benefits.data ?? []), ...regular];
    return regular.filter(({ coupon }) => bookmarkedIds.has(coupon.id));
  }, [filter, coupons.data, benefits.data, bookmarkedIds]);

  const header = useMemo(() => <CouponListHeader filter={filter} onFilter={setFilter} />, [filter]);
  const renderCard = useCallback(
    ({ item }: { item: Offer }) => (
      <View style={{ flex: 1 / columns }}>
        <CouponCard offer={item} today={today} />
      </View>
    ),
    [today, columns],
  );

  const empty =
    filter === 'all' ? (
      <EmptyState
        icon="ticket-outline"
        title={t('coupons.emptyTitle')}
        body={t('coupons.emptyBody')}
        action={{ label: t('coupons.refresh'), onPress: pull.onRefresh, busy: pull.refreshing }}
      />
    ) : (
      <EmptyState
        icon="bookmark-outline"
        title={t('coupons.noBookmarksTitle')}
        body={t('coupons.noBookmarksBody')}
        action={{ label: t('coupons.seeAll'), onPress: () => setFilter('all') }}
      />
    );

  return (
    // Not a FlashList, which would measure and redraw its rows several times before the launch's first frame.
    <FlatList
      key={columns}
      {...pull}
      data={offers}
      numColumns={columns}
      initialNumToRender={FIRST_ROWS}
      windowSize={5}
      keyExtractor={({ key }) => key}
      renderItem={renderCard}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        coupons.data ? empty : <Pending source={coupons} skeleton={<CouponGridSkeleton />} />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md, paddingHorizontal: GUTTER - spacing.md / 2 },
});
