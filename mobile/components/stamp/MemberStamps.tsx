import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Pending } from '@/components/ui/Pending';
import { Row, RowGroup } from '@/components/ui/Row';
import { StaleNotice } from '@/components/ui/StaleNotice';
import { useStampCard } from '@/hooks/useStamps';
import { GuideRow } from './GuideRow';
import { MemberCard } from './MemberCard';
import { StampHistory } from './StampHistory';
import { UnlockedBenefits } from './UnlockedBenefits';

export function MemberStamps(): ReactElement {
  const { t } = useTranslation();
  const source = useStampCard();
  const card = source.data;
  const memberCode = (
    <Button
      icon="qr-code-outline"
      label={t('stamps.memberCode')}
      onPress={() => router.navigate('/stamps/code')}
    />
  );
  // The member code does not depend on the card.
  if (!card) {
    return (
      <>
        {memberCode}
        <Pending source={source} />
      </>
    );
  }
  return (
    <>
      <MemberCard card={card} />
      {memberCode}
      <StaleNotice source={source} />
      <RowGroup>
        <Row
          icon="people-outline"
          label={t('stamps.share')}
          detail={
            card.openShare
              ? t('stamps.reserved', { count: card.openShare.count })
              : t('stamps.shareable', { count: card.bonusShareable })
          }
          onPress={() => router.navigate('/stamps/share')}
        />
        <Row
          icon="download-outline"
          label={t('stamps.receive')}
          onPress={() => router.navigate('/stamps/receive')}
        />
        <GuideRow />
      </RowGroup>
      <UnlockedBenefits />
      <StampHistory history={card.history} />
    </>
  );
}
