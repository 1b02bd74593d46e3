import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { useIsMember } from '@/hooks/useSession';
import { GuestStamps } from './GuestStamps';
import { MemberStamps } from './MemberStamps';

export function StampsScreen(): ReactElement {
  const { t } = useTranslation();
  const isMember = useIsMember();
  return (
    <Screen tab title={t('stamps.title')}>
      {isMember ? <MemberStamps /> : <GuestStamps />}
    </Screen>
  );
}
