import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import logo from '@/assets/logo.png';
import { chain } from '@/constants/chain';
import { colors } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';
import { useLanguage } from '@/hooks/useLanguage';
import { goBack } from '@/utils/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A tab's header: the chain's mark and name, and the tab's title. */
export function TabHeader({ title }: { title: string }): ReactElement {
  const language = useLanguage();
  return (
    <View style={[styles.bar, styles.tabBar]}>
      <View aria-hidden>
        <Image source={logo} style={styles.logo} />
      </View>
      <Text variant="title" color="primary" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
        {chain.name[language]}
      </Text>
      <Text role="heading" variant="label" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </View>
  );
}

/** The header of a page opened over the tabs. */
export function PageHeader({ title, right }: { title: string; right?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, !right && styles.titleOnly]}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {title}
      </Text>
      {right}
    </View>
  );
}

/** Round buttons over a page's picture. */
export function FloatingHeader({ right }: { right?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.floating}>
      <IconButton raised icon="chevron-back" label={t('common.back')} onPress={goBack} />
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  tabBar: { gap: spacing.sm, paddingHorizontal: GUTTER },
  titleOnly: { paddingRight: GUTTER },
  floating: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
    pointerEvents: 'box-none',
    position: 'absolute',
    width: '100%',
    zIndex: 1,
  },
  logo: { height: 34, width: 34 },
  name: { flex: 1 },
});
