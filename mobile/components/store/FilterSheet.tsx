import { STORE_FILTERS } from '@restaurant-coupon/core/stores/filters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import type { StoreFinder } from '@/hooks/useStoreFinder';
import { FilterChips } from './FilterChips';

/** A filter applies at once, and the closing button counts the stores that are left. */
export function FilterSheet({ finder, onClose }: { finder: StoreFinder; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { kind, listings } = finder.results;
  const count = kind === 'beyond' ? 0 : listings.length;
  return (
    <Sheet title={t('stores.filters')} onClose={onClose}>
      <View style={styles.wrapping}>
        <FilterChips offered={STORE_FILTERS} finder={finder} />
      </View>
      <View style={[styles.wrapping, styles.actions]}>
        <Button
          label={t('stores.resetFilters')}
          variant="secondary"
          disabled={finder.filters.length === 0}
          onPress={finder.clearFilters}
          style={styles.reset}
        />
        <Button label={t('stores.showCount', { count })} onPress={onClose} style={styles.show} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrapping: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  actions: { rowGap: spacing.sm },
  reset: { flexGrow: 1 },
  show: { flexGrow: 4, maxWidth: '100%' },
});
