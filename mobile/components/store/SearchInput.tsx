import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/colors';
import { radius, shadows, TOUCH_TARGET } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { useLatched } from '@/hooks/useLatched';
import type { SearchField } from '@/hooks/useSearchField';

/** It is uncontrolled, since a controlled field breaks kana conversion on iOS. */
export function SearchInput({ field, onSubmit }: { field: SearchField; onSubmit: () => void }): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const firstText = useLatched(field.text, field.revision);

  const clear = (): void => {
    input.current?.clear();
    field.type('');
  };

  return (
    <View style={[styles.box, field.composing && styles.focused]}>
      {field.composing ? (
        <IconButton
          icon="arrow-back"
          color="primary"
          label={t('stores.endSearch')}
          onPress={field.stopComposing}
        />
      ) : (
        <View style={styles.glass}>
          <Icon name="search" color="textSecondary" />
        </View>
      )}
      <TextInput
        key={field.revision}
        ref={input}
        testID="store-search"
        role="searchbox"
        aria-label={t('stores.searchLabel')}
        placeholder={t('stores.searchLabel')}
        placeholderTextColor={colors.textSecondary}
        defaultValue={firstText}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        maxFontSizeMultiplier={1.5}
        onChangeText={field.type}
        onFocus={field.startComposing}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {field.text !== '' && (
        <IconButton icon="close-circle" color="textSecondary" label={t('stores.clearText')} onPress={clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderColor: colors.background,
    borderRadius: radius.lg,
    borderWidth: 2,
    boxShadow: shadows.floating,
    flex: 1,
    flexDirection: 'row',
  },
  glass: { alignItems: 'center', width: TOUCH_TARGET },
  focused: { borderColor: colors.primary },
  input: {
    ...typography.input,
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    minWidth: 0,
    // The box around the field shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
});
