import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useBenefitOffers } from '@/hooks/useOffers';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { BenefitRow } from './BenefitRow';

export function UnlockedBenefits(): ReactElement | null {
  const { t } = useTranslation();
  const { data, refresh } = useBenefitOffers();
  useRefreshOnFocus(refresh);
  const offers = data?.filter(({ benefit }) => benefit?.kind !== 'lottery');
  if (!offers) return null;
  return (
    <Section title={t('stamps.benefits')}>
      {offers.length > 0 ? (
        <RowGroup>
          {offers.map((offer) => (
            <BenefitRow key={offer.key} offer={offer} />
          ))}
        </RowGroup>
      ) : (
        <Text color="textSecondary">{t('stamps.noBenefits')}</Text>
      )}
    </Section>
  );
}
