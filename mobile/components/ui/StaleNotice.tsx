import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '@/hooks/useResource';
import { Notice } from './Notice';

/** A retry beside the phone's copy of something that could not be fetched again. */
export function StaleNotice({ source }: { source: Loadable<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!source.failed) return null;
  return (
    <Notice
      tone="warning"
      text={t('common.unreachable')}
      action={{ label: t('common.retry'), onPress: () => void source.refresh(), busy: source.fetching }}
    />
  );
}
