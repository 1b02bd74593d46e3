import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** Stands in for a member's page that a guest has reached, by a link or because the session ended. */
export function SignInFirst({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="person-circle-outline"
        title={t('account.membersOnly')}
        action={{ label: t('account.signIn'), onPress: () => router.navigate('/sign-in') }}
      />
    </Screen>
  );
}
