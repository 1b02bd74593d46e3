import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { chain } from '@/constants/chain';
import { colors } from '@/constants/colors';
import { GUTTER, spacing, TOUCH_TARGET } from '@/constants/layout';
import { useClerkDisplay } from '@/hooks/useClerkDisplay';
import { goBack } from '@/utils/navigation';

interface Props {
  testID: string;
  /** Takes the place of the chain's name. */
  top?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A full screen to hold up to a clerk: black on white, bright and awake. */
export function ClerkFrame({ testID, top, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  useClerkDisplay();
  return (
    <SafeAreaView testID={testID} style={styles.screen}>
      <View style={styles.bar}>
        <IconButton icon="close" label={t('common.close')} onPress={goBack} />
        <View style={styles.top}>
          {top ?? (
            <Text variant="bodyStrong" centered numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {chain.name.ja}
            </Text>
          )}
        </View>
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
  bar: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: spacing.xs },
  top: { flex: 1, marginRight: TOUCH_TARGET },
  content: { flexGrow: 1, gap: spacing.md, padding: GUTTER, paddingTop: spacing.xs },
});
