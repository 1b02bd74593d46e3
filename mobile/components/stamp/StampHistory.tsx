import type { LedgerEntry } from '@restaurant-coupon/core/contract/stamps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useCatalog';
import { useFormats } from '@/hooks/useLanguage';

const SHOWN_ENTRIES = 10;

export function StampHistory({ history }: { history: LedgerEntry[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const stores = useStores().data;
  const detailOf = ({ createdAt, storeId }: LedgerEntry): string =>
    [format.shortDateTime(Date.parse(createdAt)), stores?.find(({ id }) => id === storeId)?.name]
      .filter(Boolean)
      .join(' · ');
  return (
    <Section title={t('stamps.history')}>
      {history.length > 0 ? (
        <RowGroup>
          {history.slice(0, SHOWN_ENTRIES).map((entry) => (
            <Row
              key={entry.id}
              label={t(`stamps.entry_${entry.type}`)}
              detail={detailOf(entry)}
              right={
                <Text variant="heading" color={entry.count > 0 ? 'primary' : 'textSecondary'}>
                  {entry.count > 0 ? `+${entry.count}` : entry.count}
                </Text>
              }
            />
          ))}
        </RowGroup>
      ) : (
        <Text color="textSecondary">{t('stamps.noHistory')}</Text>
      )}
    </Section>
  );
}
