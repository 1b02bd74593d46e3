import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, shadows, spacing } from '@/constants/layout';

interface Props {
  caption: string;
  title: string;
  badge?: string;
  children: ReactNode;
}

export function CardFrame({ caption, title, badge, children }: Props): ReactElement {
  return (
    <View style={styles.card}>
      <LinearGradient
        colors={[colors.deep, colors.primary]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.head}
      >
        <Text variant="small" color="inverse" numberOfLines={1}>
          {caption}
        </Text>
        <View style={styles.headline}>
          <Text
            role="heading"
            aria-level={2}
            variant="hero"
            color="inverse"
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Text>
          <View>{badge !== undefined && <Badge label={badge} />}</View>
        </View>
      </LinearGradient>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderColor: colors.border,
    borderRadius: radius.xl,
    borderWidth: 1,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  head: { backgroundColor: colors.primary, padding: spacing.lg },
  headline: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
  body: { gap: spacing.sm, padding: spacing.md },
});
