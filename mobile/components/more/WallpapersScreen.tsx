import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Pending';
import { Picture } from '@/components/ui/Picture';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useWallpapers } from '@/hooks/useWallpapers';

export function WallpapersScreen(): ReactElement {
  const { t } = useTranslation();
  const wallpapers = useWallpapers();
  useRefreshOnFocus(wallpapers.refresh);
  return (
    <Screen title={t('more.wallpapers')}>
      {!wallpapers.data && <Pending source={wallpapers} />}
      {wallpapers.data?.length === 0 && <EmptyState icon="image-outline" title={t('more.noWallpapers')} />}
      <View style={styles.grid}>
        {wallpapers.data?.map(({ id, title, imageUrl, thumbnailUrl }) => (
          <Touchable
            key={id}
            onPress={() => router.navigate({ pathname: '/wallpapers/[id]', params: { id } })}
            style={styles.tile}
          >
            <Picture url={thumbnailUrl ?? imageUrl} icon="image-outline" style={styles.picture} />
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
          </Touchable>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.lg },
  tile: { gap: spacing.sm, width: '48%' },
  picture: { aspectRatio: 2 / 3, borderRadius: radius.lg },
});
