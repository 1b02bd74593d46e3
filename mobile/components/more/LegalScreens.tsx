import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useConfig } from '@/hooks/useCatalog';
import { useLanguage } from '@/hooks/useLanguage';

function LegalText({ name }: { name: 'terms' | 'privacy' }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const config = useConfig();
  return (
    <Screen title={t(`more.${name}`)}>
      {config.data ? <Text selectable>{config.data[name][language]}</Text> : <Pending source={config} />}
    </Screen>
  );
}

export const TermsScreen = (): ReactElement => <LegalText name="terms" />;
export const PrivacyScreen = (): ReactElement => <LegalText name="privacy" />;
