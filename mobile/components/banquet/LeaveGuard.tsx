import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Asks before going back would lose what was typed. */
export function LeaveGuard({ active }: { active: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ leave: () => void } | null>(null);
  usePreventRemove(active, ({ data }) => setHeld({ leave: () => navigation.dispatch(data.action) }));
  return (
    held && (
      <ConfirmSheet
        danger
        title={t('banquet.discardTitle')}
        body={t('banquet.discardBody')}
        confirmLabel={t('banquet.discard')}
        onConfirm={held.leave}
        onClose={() => setHeld(null)}
      />
    )
  );
}
