import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/utils/navigation';

interface Props {
  title: string;
  outcome: string;
  body?: string;
}

/** Takes the place of a form that has done its job. */
export function DoneScreen({ title, outcome, body }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="checkmark-circle-outline"
        title={outcome}
        body={body}
        action={{ label: t('common.close'), onPress: goBack }}
      />
    </Screen>
  );
}
