import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { WriteFailure } from '@/hooks/useWrite';

interface Props {
  label: string;
  write: { pending: boolean; failure: WriteFailure | null };
  onPress: () => void;
  disabled?: boolean;
}

/** Sends a write. After a failure it shows why, and reads "Retry" if the server was not reached. */
export function SubmitButton({ label, write: { pending, failure }, onPress, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {failure && <Notice tone="danger" text={failure.message} />}
      <Button
        label={failure && !failure.refusal ? t('common.retry') : label}
        busy={pending}
        disabled={disabled}
        onPress={onPress}
      />
    </>
  );
}
