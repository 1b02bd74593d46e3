import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';
import { useStoreFinder } from '@/hooks/useStoreFinder';
import { ResultsHeading } from './ResultsHeading';
import { SearchBar } from './SearchBar';
import { StoreList } from './StoreList';

/** The whole finder without its map, for an Android build that has no map key. */
export function ListFinder({ stores }: { stores: readonly Store[] }): ReactElement {
  const { t } = useTranslation();
  const finder = useStoreFinder(stores);
  return (
    <>
      <SearchBar finder={finder} />
      <View style={styles.heading}>
        <ResultsHeading finder={finder} />
        <IconButton
          icon="navigate-outline"
          color="primary"
          label={t('stores.recentre')}
          onPress={finder.recentre}
        />
      </View>
      <StoreList finder={finder} onOpen={finder.open} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    paddingBottom: spacing.sm,
    paddingLeft: GUTTER,
    paddingRight: spacing.xs,
  },
});
