import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';

export function GuideRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon="help-circle-outline"
      label={t('stamps.guide')}
      onPress={() => router.navigate('/stamps/guide')}
    />
  );
}
