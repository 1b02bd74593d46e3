import type { StampCard } from '@restaurant-coupon/core/contract/stamps';
import { nextStage } from '@restaurant-coupon/core/stamps/stages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useAccount';
import { CardFrame } from './CardFrame';
import { StampGrid } from './StampGrid';

export function MemberCard({ card: { total, stage, stages } }: { card: StampCard }): ReactElement {
  const { t } = useTranslation();
  const nickname = useMember().data?.nickname;
  const next = nextStage(stages, total);
  return (
    <CardFrame
      caption={nickname ? t('stamps.cardOf', { nickname }) : t('stamps.title')}
      title={t('stamps.count', { count: total })}
      badge={stage > 0 ? t('stamps.stage', { level: stage }) : undefined}
    >
      <StampGrid total={total} stages={stages} />
      {stages.length > 0 && (
        <Text variant="bodyStrong" centered>
          {next
            ? t('stamps.toGo', { count: next.stampsToGo, level: next.stage.level })
            : t('stamps.topStage')}
        </Text>
      )}
      {next && (
        <Text variant="small" color="textSecondary" centered>
          {t('stamps.nextBenefit', { title: next.stage.benefitTitle })}
        </Text>
      )}
    </CardFrame>
  );
}
