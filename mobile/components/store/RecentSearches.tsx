import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';
import { useRecentSearches } from '@/hooks/useRecentSearches';
import type { StoreFinder } from '@/hooks/useStoreFinder';

export function RecentSearches({ onChoose }: { onChoose: StoreFinder['repeat'] }): ReactElement | null {
  const { t } = useTranslation();
  const { recent, clear } = useRecentSearches();
  if (recent.length === 0) return null;
  return (
    <View style={styles.block}>
      <View style={styles.top}>
        <Text role="heading" aria-level={3} variant="label" color="textSecondary" style={styles.title}>
          {t('stores.recent')}
        </Text>
        <Button label={t('stores.clearRecent')} variant="plain" compact onPress={clear} />
      </View>
      {recent.map((search) => (
        <Row
          key={search.text}
          icon={search.place ? 'location-outline' : 'search'}
          label={search.text}
          onPress={() => onChoose(search)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderBottomColor: colors.surface, borderBottomWidth: spacing.sm },
  top: { alignItems: 'center', flexDirection: 'row', paddingLeft: GUTTER, paddingRight: spacing.xs },
  title: { flex: 1 },
});
