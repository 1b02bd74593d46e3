import { STORE_FILTERS } from '@restaurant-coupon/core/stores/filters';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/colors';
import { GUTTER, radius, shadows, spacing, TOUCH_TARGET } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { useLatched } from '@/hooks/useLatched';
import type { StoreFinder } from '@/hooks/useStoreFinder';
import { FEATURE_ICONS } from './featureIcons';

/** The search field and the filters. The field is uncontrolled: a controlled one breaks kana conversion on iOS. */
export function SearchBar({ finder }: { finder: StoreFinder }): ReactElement {
  const { t } = useTranslation();
  const { field, composing, filters, setFilters } = finder;
  const input = useRef<TextInput>(null);
  const firstText = useLatched(field.text, field.revision);

  const clear = (): void => {
    input.current?.clear();
    finder.type('');
  };

  return (
    <>
      <View style={[styles.field, composing && styles.focused]}>
        {composing ? (
          <IconButton
            icon="arrow-back"
            color="primary"
            label={t('stores.endSearch')}
            onPress={finder.stopComposing}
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
          onChangeText={finder.type}
          onFocus={finder.startComposing}
          onSubmitEditing={finder.submit}
          style={styles.input}
        />
        {field.text !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('stores.clearText')}
            onPress={clear}
          />
        )}
      </View>
      <ScrollView
        horizontal
        role="group"
        aria-label={t('stores.filters')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {STORE_FILTERS.map((filter) => {
          const on = filters.includes(filter);
          return (
            <Chip
              key={filter}
              role="checkbox"
              label={t(`stores.${filter}`)}
              icon={FEATURE_ICONS[filter]}
              selected={on}
              onPress={() =>
                setFilters(on ? filters.filter((other) => other !== filter) : [...filters, filter])
              }
            />
          );
        })}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderColor: colors.background,
    borderRadius: radius.lg,
    borderWidth: 2,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginTop: spacing.md,
  },
  glass: { alignItems: 'center', width: TOUCH_TARGET },
  focused: { borderColor: colors.primary },
  input: {
    ...typography.input,
    color: colors.text,
    flex: 1,
    minHeight: 46,
    minWidth: 0,
    // The box around the field shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
  },
  chips: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
});
