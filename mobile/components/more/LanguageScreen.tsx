import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { chooseLanguage, useLanguageChoice } from '@/hooks/useLanguageChoice';

const CHOICES = [null, 'ja', 'en'] as const;

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const chosen = useLanguageChoice();
  return (
    <Screen title={t('more.language')}>
      <RowGroup choiceLabel={t('more.language')}>
        {CHOICES.map((language) => (
          <Row
            key={String(language)}
            label={t(`more.${language ?? 'followPhone'}`)}
            checked={language === chosen}
            onPress={() => chooseLanguage(language)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
