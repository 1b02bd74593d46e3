import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DoneScreen } from '@/components/form/DoneScreen';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAccountDeletion } from '@/hooks/useAccount';
import { useIsMember, useWasDeleted } from '@/hooks/useSession';
import { SignInFirst } from './SignInFirst';

function Warning(): ReactElement {
  const { t } = useTranslation();
  const deletion = useAccountDeletion();
  const [asking, setAsking] = useState(false);
  const { failure, pending } = deletion;
  const ask = (): void => {
    if (!pending) deletion.reset();
    setAsking(true);
  };
  return (
    <Screen
      title={t('account.delete')}
      footer={<Button label={t('account.deleteContinue')} variant="danger" onPress={ask} />}
    >
      <Notice tone="warning" text={t('account.deleteWarning')} />
      <Section title={t('account.erased')}>
        <RowGroup>
          <Row icon="ribbon-outline" label={t('account.erasedStamps')} />
          <Row icon="person-outline" label={t('account.erasedProfile')} />
          <Row icon="bookmark-outline" label={t('account.erasedOnPhone')} />
        </RowGroup>
      </Section>
      {asking && (
        <ConfirmSheet
          danger
          title={t('account.deleteTitle')}
          body={t('account.deleteBody')}
          confirmLabel={t(failure && !failure.refusal ? 'common.retry' : 'account.confirmDelete')}
          busy={pending}
          onConfirm={() => deletion.submit(undefined)}
          onClose={() => setAsking(false)}
        >
          {failure && <Notice tone="danger" text={failure.message} />}
        </ConfirmSheet>
      )}
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const isMember = useIsMember();
  const title = t('account.delete');
  if (useWasDeleted()) {
    return <DoneScreen title={title} outcome={t('account.deleted')} body={t('account.deletedBody')} />;
  }
  return isMember ? <Warning /> : <SignInFirst title={title} />;
}
