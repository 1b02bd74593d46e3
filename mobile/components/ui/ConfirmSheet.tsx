import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** Shown above the buttons, for a failure. */
  children?: ReactNode;
}

export function ConfirmSheet(props: Props): ReactElement {
  const { title, body, confirmLabel, danger, busy, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{body}</Text>
      {children}
      <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} busy={busy} onPress={onConfirm} />
      <Button label={t('common.cancel')} variant="plain" onPress={onClose} />
    </Sheet>
  );
}
