import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceLocation } from '@/hooks/useDeviceLocation';
import { ListNote } from './ListNote';

const ACTIONS = {
  denied: 'stores.allow',
  blocked: 'stores.settings',
  blockedInBrowser: 'common.retry',
  off: 'stores.turnOn',
  slow: 'common.retry',
  approximate: 'stores.settings',
} as const;

export function LocationBanner({ location }: { location: DeviceLocation }): ReactElement | null {
  const { t } = useTranslation();
  const { problem, locating, resolve } = location;
  if (!problem) return null;
  return (
    <ListNote
      icon="navigate-outline"
      title={t('stores.locationBanner')}
      body={t(`stores.location_${problem}`)}
      action={{ label: t(ACTIONS[problem]), onPress: resolve, busy: locating }}
    />
  );
}
