import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoServerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="server-outline" title={t('common.noServerTitle')} body={t('common.noServerBody')} />
  );
}
