import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRows } from '@/components/account/AccountRows';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { chain } from '@/constants/chain';
import { useLanguageChoice } from '@/hooks/useLanguageChoice';
import { openWebPage } from '@/services/webPages';
import { NotificationToggle } from './NotificationToggle';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguageChoice();
  return (
    <Screen tab title={t('more.title')}>
      <AccountRows />
      <RowGroup>
        <Row
          icon="image-outline"
          label={t('more.wallpapers')}
          onPress={() => router.navigate('/wallpapers')}
        />
        <Row icon="globe-outline" label={t('more.website')} onPress={() => openWebPage(chain.websiteUrl)} />
      </RowGroup>
      <RowGroup>
        <NotificationToggle />
        <Row
          icon="language-outline"
          label={t('more.language')}
          detail={t(`more.${language ?? 'followPhone'}`)}
          onPress={() => router.navigate('/language')}
        />
      </RowGroup>
      <RowGroup>
        <Row icon="document-text-outline" label={t('more.terms')} onPress={() => router.navigate('/terms')} />
        <Row
          icon="shield-checkmark-outline"
          label={t('more.privacy')}
          onPress={() => router.navigate('/privacy')}
        />
        <Row icon="library-outline" label={t('more.credits')} onPress={() => router.navigate('/credits')} />
      </RowGroup>
      <Text variant="small" color="textSecondary" centered>
        {t('more.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
