import type { NewsItem } from '@restaurant-coupon/core/contract/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { GUTTER, radius, spacing } from '@/constants/layout';
import { useFormats } from '@/hooks/useLanguage';
import { openNewsItem } from '@/utils/newsRoutes';

export function NewsRow({ item }: { item: NewsItem }): ReactElement {
  const format = useFormats();
  return (
    <Touchable onPress={() => openNewsItem(item.id)} style={styles.row}>
      <Picture url={item.thumbnailUrl ?? item.imageUrl} icon="newspaper-outline" style={styles.picture} />
      <View style={styles.words}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {item.title}
        </Text>
        <Text variant="small" color="textSecondary">
          {format.day(Date.parse(item.publishedAt))}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: GUTTER,
    paddingVertical: spacing.md,
  },
  picture: { borderRadius: radius.lg, height: 78, width: 104 },
  words: { flex: 1, gap: spacing.xs },
});
