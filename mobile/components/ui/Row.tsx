import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { CONTROL_HEIGHT, radius, shadows, spacing } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
  onPress?: () => void;
  /** Makes the row one choice of several. */
  checked?: boolean;
  /** Takes the place of the chevron. */
  right?: ReactNode;
}

export function Row({ label, detail, icon, danger, onPress, checked, right }: RowProps): ReactElement {
  const isChoice = checked !== undefined;
  const radio = checked ? 'radio-button-on' : 'radio-button-off';
  const mark = (
    <Icon name={isChoice ? radio : 'chevron-forward'} color={checked ? 'primary' : 'textSecondary'} />
  );
  const content = (
    <>
      {icon && <Icon name={icon} color={danger ? 'danger' : 'primary'} />}
      <View style={styles.words}>
        <Text variant="bodyStrong" color={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {right ?? (onPress && mark)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface GroupProps {
  children: ReactNode;
  /** Names the group when its rows are choices. */
  choiceLabel?: string;
}

/** Rows on one card, with a rule between them. */
export function RowGroup({ children, choiceLabel }: GroupProps): ReactElement {
  return (
    <View role={choiceLabel ? 'radiogroup' : undefined} aria-label={choiceLabel} style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key} style={index > 0 && styles.rule}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
  group: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: radius.xl,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
  rule: { borderTopColor: colors.border, borderTopWidth: 1 },
});
