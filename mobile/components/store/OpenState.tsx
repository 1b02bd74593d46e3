import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import type { StatusWording } from '@/utils/storeWording';

export function OpenState({ status, large }: { status: StatusWording; large?: boolean }): ReactElement {
  return (
    <Text variant={large ? 'body' : 'small'} color="textSecondary">
      <Text variant={large ? 'bodyStrong' : 'label'} color={status.color}>
        {status.state}
      </Text>
      {status.change && ` ${status.change}`}
    </Text>
  );
}
