import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoreFinder } from '@/hooks/useStoreFinder';
import { ListNote } from './ListNote';

/** "No stores found", with the way on from there. It stays away while a place search may still find some. */
export function NoStores({ finder }: { finder: StoreFinder }): ReactElement | null {
  const { t } = useTranslation();
  const { results, lookup, filters } = finder;
  const listed = results.listings.length > 0;
  const noPlace = lookup.status === 'answered' && lookup.places.length === 0;
  if (listed ? results.kind !== 'beyond' : results.kind === 'names' && !noPlace) return null;

  const note = { icon: 'search', title: t('stores.none') } as const;
  if (filters.length > 0) {
    const whyNone = filters.join() === 'starred' ? 'stores.noneStarred' : 'stores.noneFiltered';
    const action = { label: t('stores.clearFilters'), onPress: finder.clearFilters };
    return <ListNote {...note} body={t(listed ? 'stores.nearestInstead' : whyNone)} action={action} />;
  }
  if (results.kind !== 'names')
    return <ListNote {...note} body={listed ? t('stores.nearestInstead') : undefined} />;
  return (
    <ListNote
      {...note}
      body={t('stores.noneHint')}
      action={{ label: t('stores.startOver'), onPress: () => finder.field.replace('') }}
    />
  );
}
