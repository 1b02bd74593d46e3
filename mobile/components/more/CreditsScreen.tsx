import { PLACE_DATA_CREDITS } from '@restaurant-coupon/core/places/credits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useConfig } from '@/hooks/useCatalog';
import { useLanguage } from '@/hooks/useLanguage';
import { openWebPage } from '@/services/webPages';

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const config = useConfig();
  return (
    <Screen title={t('more.credits')}>
      <RowGroup>
        {PLACE_DATA_CREDITS.map(({ text, url }) => (
          <Row key={url} label={text[language]} onPress={() => openWebPage(url)} />
        ))}
        {config.data?.dataCredits.map((credit) => (
          <Row key={credit} label={credit} />
        ))}
        <Row label={t('more.mapCredit')} onPress={() => openWebPage('https://www.naturalearthdata.com/')} />
        <Row label={t('more.fontCredit')} onPress={() => openWebPage('https://openfontlicense.org/')} />
      </RowGroup>
    </Screen>
  );
}
