import type { Benefit } from '@restaurant-coupon/core/contract/benefits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { chooseDessert } from '@/hooks/useBenefits';

export function DessertChoice({ benefit }: { benefit: Benefit }): ReactElement | null {
  const { t } = useTranslation();
  if (benefit.dessertOptions.length === 0) return null;
  if (benefit.usedAt) {
    return (
      <Section title={t('coupons.dessert')}>
        <Text>{benefit.chosenDessert ?? t('coupons.dessertUnchosen')}</Text>
      </Section>
    );
  }
  return (
    <Section title={t('coupons.chooseDessert')}>
      <RowGroup choiceLabel={t('coupons.dessert')}>
        {benefit.dessertOptions.map((dessert) => (
          <Row
            key={dessert}
            label={dessert}
            checked={dessert === benefit.chosenDessert}
            onPress={() => chooseDessert(benefit, dessert)}
          />
        ))}
      </RowGroup>
      <Text variant="small" color="textSecondary">
        {t('coupons.dessertHint')}
      </Text>
    </Section>
  );
}
