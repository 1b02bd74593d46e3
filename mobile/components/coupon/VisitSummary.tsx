import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useVisit } from '@/hooks/useVisit';
import { openClerkScreen } from '@/utils/navigation';

/** A way back to this visit's coupons in one tap, for when the clerk asks to see them again. */
export function VisitSummary(): ReactElement | null {
  const { t } = useTranslation();
  const { showings } = useVisit();
  const [first] = showings;
  if (!first) return null;
  return (
    <Notice
      icon="ticket-outline"
      text={t('coupons.visitSummary', { count: showings.length })}
      action={{ label: t('coupons.reopen'), onPress: () => openClerkScreen(first.key) }}
    />
  );
}
