import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';
import { FloatingHeader, PageHeader, TabHeader } from './Header';
import { OfflineBanner } from './OfflineBanner';

interface Props {
  title: string;
  /** One of the five tabs. Any other screen gets a back button. */
  tab?: boolean;
  /** Off when the content scrolls by itself, as a list or a map does. */
  scroll?: boolean;
  /** A picture that heads the content in place of the title, with a round back button over it. */
  hero?: ReactNode;
  headerRight?: ReactNode;
  /** The main actions, fixed at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

/** The frame of a screen: safe area, header, offline banner, content clear of the keyboard, footer. */
export function Screen({
  title,
  tab,
  scroll = true,
  hero,
  headerRight,
  footer,
  children,
}: Props): ReactElement {
  return (
    <SafeAreaView edges={tab ? TAB_EDGES : undefined} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" enabled={scroll} style={styles.screen}>
        {tab && <TabHeader title={title} />}
        {!tab && !hero && <PageHeader title={title} right={headerRight} />}
        <OfflineBanner />
        <View style={styles.screen}>
          {hero && <FloatingHeader right={headerRight} />}
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.scroll}
            >
              {hero}
              <View style={styles.content}>{children}</View>
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
  scroll: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: GUTTER },
  footer: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
  },
});
