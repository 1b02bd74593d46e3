import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { signOut, useMember } from '@/hooks/useAccount';
import { useIsMember } from '@/hooks/useSession';

function GuestRows(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row icon="log-in-outline" label={t('account.signIn')} onPress={() => router.navigate('/sign-in')} />
      <Row
        icon="person-add-outline"
        label={t('account.signUp')}
        onPress={() => router.navigate('/sign-up')}
      />
    </RowGroup>
  );
}

function MemberRows(): ReactElement {
  const { t } = useTranslation();
  const member = useMember().data;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="person-outline"
          label={t('account.profile')}
          detail={member?.nickname}
          onPress={() => router.navigate('/profile')}
        />
        <Row icon="log-out-outline" label={t('account.signOut')} onPress={() => setAsking(true)} />
        <Row
          danger
          icon="trash-outline"
          label={t('account.delete')}
          onPress={() => router.navigate('/delete-account')}
        />
      </RowGroup>
      {asking && (
        <ConfirmSheet
          title={t('account.signOutTitle')}
          body={t('account.signOutBody')}
          confirmLabel={t('account.confirmSignOut')}
          onConfirm={() => void signOut()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** The account's part of the More tab, with its own heading. */
export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  return <Section title={t('account.title')}>{useIsMember() ? <MemberRows /> : <GuestRows />}</Section>;
}
