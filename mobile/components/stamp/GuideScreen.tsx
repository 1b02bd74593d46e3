import { BIRTHDAY_MARGIN_DAYS } from '@restaurant-coupon/core/birthday/schedule';
import type { ChainConfig } from '@restaurant-coupon/core/contract/config';
import { stampsForBill } from '@restaurant-coupon/core/stamps/earning';
import { SHARE_CODE_LIFETIME, SHARE_WINDOW } from '@restaurant-coupon/core/stamps/sharing';
import { HOUR, MINUTE } from '@restaurant-coupon/core/time/japanTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Pending } from '@/components/ui/Pending';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useConfig } from '@/hooks/useCatalog';
import { useFormats } from '@/hooks/useLanguage';

/** Not a whole multiple, so the example shows that the remainder earns nothing. */
const EXAMPLE_MULTIPLE = 3.2;

function Guide({ config: { bonusStampYen, stages, birthday } }: { config: ChainConfig }): ReactElement {
  const { t } = useTranslation();
  const { yen } = useFormats();
  const bill = Math.round(bonusStampYen * EXAMPLE_MULTIPLE);
  const { visit, bonus } = stampsForBill(bill, bonusStampYen);
  return (
    <>
      <RowGroup>
        <Row icon="qr-code-outline" label={t('stamps.guideVisit')} detail={t('stamps.guideVisitBody')} />
        <Row
          icon="add-circle-outline"
          label={t('stamps.guideBonus', { amount: yen(bonusStampYen) })}
          detail={t('stamps.guideBonusBody', { bill: yen(bill), bonus, total: visit + bonus })}
        />
        <Row
          icon="people-outline"
          label={t('stamps.guideShare')}
          detail={t('stamps.guideShareBody', {
            hours: SHARE_WINDOW / HOUR,
            minutes: SHARE_CODE_LIFETIME / MINUTE,
          })}
        />
        {birthday && (
          <Row
            icon="gift-outline"
            label={birthday.title}
            detail={t('stamps.guideBirthdayBody', { days: BIRTHDAY_MARGIN_DAYS })}
          />
        )}
      </RowGroup>
      {stages.length > 0 && (
        <Section title={t('stamps.guideStages')}>
          <RowGroup>
            {stages.map(({ level, stampsRequired, benefitTitle }) => (
              <Row
                key={level}
                label={benefitTitle}
                detail={t('stamps.count', { count: stampsRequired })}
                right={<Badge label={t('stamps.stage', { level })} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  const config = useConfig();
  return (
    <Screen title={t('stamps.guide')}>
      {config.data ? <Guide config={config.data} /> : <Pending source={config} />}
    </Screen>
  );
}
