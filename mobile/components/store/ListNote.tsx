import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

const LEAST_WORDS_WIDTH = 160;

/** A message at the head of the list. It is short, so that stores still show under it in a half-open sheet. */
export function ListNote({ icon, title, body, action }: Props): ReactElement {
  // With large text the button drops below the words, rather than squeeze them.
  const flexBasis = LEAST_WORDS_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="status" aria-live="polite" style={styles.note}>
      <View style={[styles.message, { flexBasis }]}>
        <Icon name={icon} size="lg" color="primary" />
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          {body !== undefined && (
            <Text variant="caption" color="textSecondary">
              {body}
            </Text>
          )}
        </View>
      </View>
      {action && <Button {...action} variant="secondary" compact />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'flex-end',
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
  },
  message: { alignItems: 'center', flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: spacing.md },
  words: { flex: 1, gap: 2 },
});
