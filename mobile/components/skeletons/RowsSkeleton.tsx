import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '@/constants/layout';
import { Bone, Skeleton } from './Skeleton';

export function RowsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {[0, 1, 2, 3].map((row) => (
        <View key={row} style={styles.row}>
          <Bone width="60%" height={18} />
          <Bone height={14} />
          <Bone width="35%" height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xxl, padding: GUTTER },
  row: { gap: spacing.sm },
});
