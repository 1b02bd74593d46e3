import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Missing } from '@/components/ui/Missing';
import { Picture } from '@/components/ui/Picture';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/layout';
import { useNews } from '@/hooks/useCatalog';
import { useFormats } from '@/hooks/useLanguage';
import { openWebPage } from '@/services/webPages';

export function NewsItemScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const { id } = useLocalSearchParams<{ id: string }>();
  const news = useNews();
  const { refresh } = news;
  // A notification can name an item that the phone's list does not have yet.
  useEffect(() => void refresh(), [id, refresh]);
  const item = news.data?.find((candidate) => candidate.id === id);
  if (!item)
    return (
      <Screen title={t('news.title')}>
        <Missing source={news} title={t('news.gone')} />
      </Screen>
    );

  const { imageUrl, thumbnailUrl, linkUrl } = item;
  return (
    <Screen
      title={t('news.title')}
      footer={
        linkUrl && (
          <Button label={t('news.openLink')} icon="open-outline" onPress={() => openWebPage(linkUrl)} />
        )
      }
    >
      {imageUrl && (
        <Picture url={imageUrl} previewUrl={thumbnailUrl} icon="newspaper-outline" style={styles.picture} />
      )}
      <Text role="heading" aria-level={2} variant="pageTitle">
        {item.title}
      </Text>
      <Text variant="small" color="textSecondary">
        {format.day(Date.parse(item.publishedAt))}
      </Text>
      <Text selectable>{item.body}</Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 16 / 9, borderRadius: radius.lg } });
