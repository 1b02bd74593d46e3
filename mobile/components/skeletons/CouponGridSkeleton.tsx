import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/layout';
import { Bone, Skeleton } from './Skeleton';

export function CouponGridSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.grid}>
      {[0, 1, 2, 3].map((card) => (
        <View key={card} style={styles.card}>
          <Bone height={128} />
          <Bone width="85%" height={16} />
          <Bone width="50%" height={22} />
          <Bone width="65%" height={12} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  card: { gap: spacing.sm, padding: spacing.md / 2, width: '50%' },
});
