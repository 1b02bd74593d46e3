import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Pending } from '@/components/ui/Pending';
import { Picture } from '@/components/ui/Picture';
import { Screen } from '@/components/ui/Screen';
import { useOffer } from '@/hooks/useOffers';
import { BookmarkButton } from './BookmarkButton';
import { CouponGone } from './CouponGone';
import { DessertChoice } from './DessertChoice';
import { OfferActions } from './OfferActions';
import { OfferSummary } from './OfferSummary';
import { OfferTerms } from './OfferTerms';

/** The detail page of a regular or a personal coupon. */
export function OfferPage({ offerKey }: { offerKey: string }): ReactElement {
  const { t } = useTranslation();
  const source = useOffer(offerKey);
  const offer = source.data;
  if (!offer) {
    // A link may name a coupon newer than the phone's list, so wait for a fetch that is under way.
    const missing = source.fetching ? <RowsSkeleton /> : <CouponGone />;
    return (
      <Screen title={t('coupons.detailTitle')}>
        {offer === null ? missing : <Pending source={source} />}
      </Screen>
    );
  }
  const { coupon, benefit } = offer;
  return (
    <Screen
      title={coupon.title}
      hero={
        <Picture
          url={coupon.imageUrl}
          previewUrl={coupon.thumbnailUrl}
          style={{ aspectRatio: coupon.imageUrl ? 3 / 2 : 3 }}
        />
      }
      headerRight={!benefit && <BookmarkButton coupon={coupon} />}
      footer={<OfferActions offer={offer} />}
    >
      <OfferSummary offer={offer} />
      {benefit && <DessertChoice benefit={benefit} />}
      <OfferTerms coupon={coupon} />
    </Screen>
  );
}
