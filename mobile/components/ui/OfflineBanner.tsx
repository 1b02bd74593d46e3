import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';
import { useFormats } from '@/hooks/useLanguage';
import { useLastSync, useOffline } from '@/hooks/useOffline';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormats();
  const offline = useOffline();
  const lastSync = useLastSync();
  // Every screen in the stack has a banner, and a screen reader should hear one.
  const focused = useIsFocused();
  if (!offline || !focused) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" color="warning" />
      <View style={styles.words}>
        <Text variant="label" color="warning" maxFontSizeMultiplier={1.3}>
          {t('common.offline')}
        </Text>
        {lastSync !== null && (
          <Text variant="caption" color="warning" maxFontSizeMultiplier={1.3}>
            {t('common.lastSync', { time: format.shortDateTime(lastSync) })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.warningTint,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
});
