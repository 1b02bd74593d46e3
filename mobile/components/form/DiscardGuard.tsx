import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface Props {
  unsaved: boolean;
  onDiscard?: () => void;
}

/** Asks before the diner leaves a screen with typed text that is not saved. */
export function DiscardGuard({ unsaved, onDiscard }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [departure, setDeparture] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setDeparture(data.action));
  if (!departure) return null;
  const leave = (): void => {
    setDeparture(undefined);
    onDiscard?.();
    navigation.dispatch(departure);
  };
  return (
    <ConfirmSheet
      danger
      title={t('account.discardTitle')}
      body={t('account.discardBody')}
      confirmLabel={t('account.discard')}
      onConfirm={leave}
      onClose={() => setDeparture(undefined)}
    />
  );
}
