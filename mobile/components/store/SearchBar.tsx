import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/colors';
import { CONTROL_HEIGHT, GUTTER, radius, shadows, spacing } from '@/constants/layout';
import type { StoreFinder } from '@/hooks/useStoreFinder';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { SearchInput } from './SearchInput';

/** The search field, the filter button beside it, and under them the filters that are on. */
export function SearchBar({ finder }: { finder: StoreFinder }): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const filtering = finder.filters.length > 0;
  return (
    <>
      <View style={styles.line}>
        <SearchInput field={finder.field} onSubmit={finder.submit} />
        <IconButton
          icon="options-outline"
          color={filtering ? 'inverse' : 'text'}
          label={t('stores.filters')}
          aria-expanded={choosing}
          onPress={() => setChoosing(true)}
          style={[styles.square, filtering && styles.filtering]}
        />
      </View>
      {filtering && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.chips}
        >
          <FilterChips offered={finder.filters} finder={finder} />
        </ScrollView>
      )}
      {choosing && <FilterSheet finder={finder} onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    marginHorizontal: GUTTER,
    marginTop: spacing.md,
  },
  square: {
    backgroundColor: colors.background,
    borderRadius: radius.lg,
    boxShadow: shadows.floating,
    height: CONTROL_HEIGHT,
    width: CONTROL_HEIGHT,
  },
  filtering: { backgroundColor: colors.primary },
  strip: { alignSelf: 'flex-start', flexGrow: 0, marginTop: -spacing.xs, maxWidth: '100%' },
  chips: { gap: spacing.sm, paddingBottom: spacing.xs, paddingHorizontal: GUTTER },
});
