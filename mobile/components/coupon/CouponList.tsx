import type { Offer } from '@restaurant-coupon/core/coupons/offers';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CouponGridSkeleton } from '@/components/skeletons/CouponGridSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Pending';
import { GUTTER, spacing } from '@/constants/layout';
import { useBookmarkedIds } from '@/hooks/useBookmarks';
import { useToday } from '@/hooks/useNow';
import { useBenefitOffers, useCouponOffers } from '@/hooks/useOffers';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { CouponCard } from './CouponCard';
import { type CouponFilter, CouponListHeader } from './CouponListHeader';

/** Below this many points of width, at the diner's text size, two columns no longer fit a price. */
const TWO_COLUMN_WIDTH = 270;

export function CouponList(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<CouponFilter>('all');
  const coupons = useCouponOffers();
  const benefits = useBenefitOffers();
  const bookmarkedIds = useBookmarkedIds();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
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
    ({ item }: { item: Offer }) => <CouponCard offer={item} today={today} />,
    [today],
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
    <List
      {...pull}
      data={offers}
      numColumns={width / fontScale < TWO_COLUMN_WIDTH ? 1 : 2}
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
