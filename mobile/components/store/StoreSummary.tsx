import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useOpenStatus } from '@/hooks/useOpenStatus';
import { OpenState } from './OpenState';

const LONG_NAME = 20;

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <View style={styles.fact}>
      <View style={styles.icon}>
        <Icon name={icon} color="textSecondary" />
      </View>
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function StoreSummary({ store, now }: { store: Store; now: Instant }): ReactElement {
  return (
    <View style={styles.summary}>
      <View>
        {store.kana !== '' && (
          <Text variant="caption" color="textSecondary">
            {store.kana}
          </Text>
        )}
        <Text
          role="heading"
          aria-level={2}
          variant={store.name.length > LONG_NAME ? 'heading' : 'hero'}
          selectable
        >
          {store.name}
        </Text>
        <OpenState status={useOpenStatus(store, now)} large />
      </View>
      <Fact icon="calendar-outline" text={store.holidayNote} />
      <Fact icon="location-outline" text={store.address} />
      <Fact icon="call-outline" text={store.phone} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  fact: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
