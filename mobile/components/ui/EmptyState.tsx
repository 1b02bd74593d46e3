import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

export function EmptyState({ icon, title, body, action }: Props): ReactElement {
  return (
    <View style={styles.page}>
      <View style={styles.circle}>
        <Icon name={icon} size="hero" color="primary" />
      </View>
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      {body !== undefined && (
        <Text color="textSecondary" centered>
          {body}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  circle: {
    alignItems: 'center',
    backgroundColor: colors.tint,
    borderRadius: radius.pill,
    height: 128,
    justifyContent: 'center',
    marginBottom: spacing.lg,
    width: 128,
  },
  action: { marginTop: spacing.md, minWidth: 160 },
});
