import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Missing } from '@/components/ui/Missing';
import { Notice } from '@/components/ui/Notice';
import { Picture } from '@/components/ui/Picture';
import { Screen } from '@/components/ui/Screen';
import { GUTTER, radius } from '@/constants/layout';
import { useWallpapers, useWallpaperSaving } from '@/hooks/useWallpapers';

export function WallpaperScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const wallpapers = useWallpapers();
  const saving = useWallpaperSaving();
  const wallpaper = wallpapers.data?.find((candidate) => candidate.id === id);
  if (!wallpaper)
    return (
      <Screen title={t('more.wallpapers')}>
        <Missing source={wallpapers} title={t('more.wallpaperGone')} />
      </Screen>
    );

  const { title, imageUrl, thumbnailUrl, width, height } = wallpaper;
  const footer = (
    <>
      {saving.result === true && <Notice icon="checkmark-circle-outline" text={t('more.saved')} />}
      {saving.result === false && (
        <Notice
          tone="warning"
          text={t('more.allowPhotos')}
          action={{ label: t('more.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      <SubmitButton
        label={t('more.save')}
        write={{ ...saving, failure: saving.failure && { message: t('more.saveFailed') } }}
        onPress={() => saving.submit(wallpaper)}
      />
    </>
  );
  return (
    <Screen title={title} scroll={false} footer={footer}>
      <View style={styles.stage}>
        <Picture
          url={imageUrl}
          previewUrl={thumbnailUrl}
          icon="image-outline"
          style={[styles.picture, { aspectRatio: width / height }]}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', flex: 1, padding: GUTTER },
  picture: { borderRadius: radius.xl, height: '100%', maxWidth: '100%' },
});
