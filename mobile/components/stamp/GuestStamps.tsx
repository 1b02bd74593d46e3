import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useConfig } from '@/hooks/useCatalog';
import { CardFrame } from './CardFrame';
import { GuideRow } from './GuideRow';
import { StampGrid } from './StampGrid';

export function GuestStamps(): ReactElement {
  const { t } = useTranslation();
  const stages = useConfig().data?.stages ?? [];
  return (
    <>
      <CardFrame caption={t('stamps.guestCaption')} title={t('stamps.guestTitle')}>
        <StampGrid total={0} stages={stages} />
      </CardFrame>
      <Text color="textSecondary">{t('stamps.guestBody')}</Text>
      <Button label={t('account.signUp')} onPress={() => router.navigate('/sign-up')} />
      <Button label={t('account.signIn')} variant="secondary" onPress={() => router.navigate('/sign-in')} />
      <RowGroup>
        <GuideRow />
      </RowGroup>
    </>
  );
}
