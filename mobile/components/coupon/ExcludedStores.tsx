import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useCatalog';

const NAMES_AT_FIRST = 12;

export function ExcludedStores({ ids }: { ids: string[] }): ReactElement {
  const { t } = useTranslation();
  const stores = useStores().data;
  const [expanded, setExpanded] = useState(false);
  const names = useMemo(() => {
    const excluded = new Set(ids);
    return excluded.size === 0 ? [] : stores?.filter(({ id }) => excluded.has(id)).map(({ name }) => name);
  }, [ids, stores]);
  const listed = (expanded ? names : names?.slice(0, NAMES_AT_FIRST)) ?? [];
  return (
    <>
      <Text variant="small" color="textSecondary">
        {listed.join('、') || t(names ? 'coupons.noExclusions' : 'coupons.someExclusions')}
      </Text>
      {names && listed.length < names.length && (
        <Button
          compact
          variant="secondary"
          label={t('coupons.showAllStores', { count: names.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}
