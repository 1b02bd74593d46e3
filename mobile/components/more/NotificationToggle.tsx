import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, Switch } from 'react-native';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/colors';
import { useNotificationSwitch } from '@/hooks/useNotificationSwitch';

// A browser reads the second, and would otherwise draw it teal.
const THUMB = { thumbColor: colors.background, activeThumbColor: colors.background };

export function NotificationToggle(): ReactElement {
  const { t } = useTranslation();
  const { on, blocked, turn } = useNotificationSwitch();
  const label = t('more.notifications');
  if (blocked) {
    const openSettings = Platform.OS === 'web' ? undefined : () => void Linking.openSettings();
    return (
      <Row
        icon="notifications-off-outline"
        label={label}
        detail={t('more.notificationsBlocked')}
        onPress={openSettings}
      />
    );
  }
  return (
    <Row
      icon="notifications-outline"
      label={label}
      detail={t('more.notificationsHint')}
      right={
        <Switch
          aria-label={label}
          value={on}
          onValueChange={(next) => void turn(next)}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          {...THUMB}
        />
      }
    />
  );
}
