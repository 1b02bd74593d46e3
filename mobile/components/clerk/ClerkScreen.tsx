import { usedAt } from '@restaurant-coupon/core/coupons/offers';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/layout';
import { useOffer } from '@/hooks/useOffers';
import { useSwipe } from '@/hooks/useSwipe';
import { useVisit } from '@/hooks/useVisit';
import { goBack } from '@/utils/navigation';
import { ClerkActions } from './ClerkActions';
import { ClerkCoupon } from './ClerkCoupon';
import { ClerkFrame } from './ClerkFrame';
import { BothLanguages } from './ClerkText';
import { VisitPager } from './VisitPager';

function Ended(): ReactElement {
  return (
    <View role="alert" style={styles.ended}>
      <Icon name="close-circle-outline" size="hero" color="danger" />
      <BothLanguages variant="title" color="danger" words={(t) => t('coupons.goneTitle')} />
    </View>
  );
}

/** This visit's coupons, one to a page. It draws from the phone alone, and never waits for the network. */
export function ClerkScreen({ openedKey }: { openedKey: string }): ReactElement | null {
  const [key, setKey] = useState(openedKey);
  const offer = useOffer(key).data;
  const { showings } = useVisit();
  const keys = [...new Set([...showings.map((showing) => showing.key), key])];
  const swipe = useSwipe((step) => setKey(keys[keys.indexOf(key) + step] ?? key));

  const showing = showings.find((other) => other.key === key);
  // Taken back, three hours old, or reached by a link: a usable coupon is shown only while it counts.
  const uncounted = !!offer && !showing && usedAt(offer) === undefined;
  useEffect(() => {
    if (uncounted) goBack();
  }, [uncounted]);
  if (uncounted) return null;

  return (
    <View style={styles.screen} {...swipe}>
      <ClerkFrame
        testID="clerk-screen"
        top={keys.length > 1 ? <VisitPager keys={keys} current={key} onSelect={setKey} /> : undefined}
        footer={offer && <ClerkActions key={key} offer={offer} canTakeBack={showing?.canTakeBack ?? false} />}
      >
        {offer ? <ClerkCoupon offer={offer} /> : <Ended />}
      </ClerkFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  ended: { alignItems: 'center', flexGrow: 1, gap: spacing.md, justifyContent: 'center' },
});
