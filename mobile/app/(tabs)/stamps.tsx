import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';

export default function StampsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('stamps.title')}>
      {null}
    </Screen>
  );
}
