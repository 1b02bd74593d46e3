import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useLanguage } from '@/hooks/useLanguage';
import { type Formats, formats } from '@/utils/format';

type TextProps = ComponentProps<typeof Text>;

/** The essentials are large already and must fit without scrolling, so they follow text size only a little. */
export function ClerkText(props: TextProps): ReactElement {
  return <Text centered color="black" maxFontSizeMultiplier={1.1} {...props} />;
}

interface Props extends Omit<TextProps, 'children'> {
  words: (t: TFunction, format: Formats) => string;
}

/** The Japanese for the clerk, and beside it the English when the diner reads English. */
export function BothLanguages({ words, ...text }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.pair}>
      <ClerkText {...text} style={styles.shrink}>
        {words(i18n.getFixedT('ja'), formats.ja)}
      </ClerkText>
      {language !== 'ja' && (
        <ClerkText {...text} variant="small" style={styles.shrink}>
          {words(t, formats[language])}
        </ClerkText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  shrink: { flexShrink: 1 },
});
