import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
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
    <Screen title={t('more.wallpapers')} scroll={!wallpapers.data}>
      {wallpapers.data ? (
        <List
          data={wallpapers.data}
          numColumns={2}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.grid}
          renderItem={({ item: { id, title, imageUrl, thumbnailUrl } }) => (
            <Touchable
              onPress={() => router.navigate({ pathname: '/wallpapers/[id]', params: { id } })}
              style={styles.tile}
            >
              <Picture url={thumbnailUrl ?? imageUrl} icon="image-outline" style={styles.picture} />
              <Text variant="label" numberOfLines={2}>
                {title}
              </Text>
            </Touchable>
          )}
          ListEmptyComponent={<EmptyState icon="image-outline" title={t('more.noWallpapers')} />}
        />
      ) : (
        <Pending source={wallpapers} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.sm },
  tile: { gap: spacing.sm, padding: spacing.sm },
  picture: { aspectRatio: 2 / 3, borderRadius: radius.lg },
});
