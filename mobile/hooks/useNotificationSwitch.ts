import { useEffect, useState } from 'react';
import { watchForeground } from '@/services/foreground';
import { push } from '@/services/push';
import { useNotificationStore } from '@/stores/notificationStore';

interface NotificationSwitch {
  on: boolean;
  /** Only the system's settings can turn notifications on. */
  blocked: boolean;
  turn: (on: boolean) => Promise<void>;
}

export function useNotificationSwitch(): NotificationSwitch {
  const { enabled, denied } = useNotificationStore();
  const [allowed, setAllowed] = useState(true);
  useEffect(() => {
    const look = (): void => void push.isAllowed().then(setAllowed);
    look();
    return watchForeground(look);
  }, []);

  async function turn(on: boolean): Promise<void> {
    if (on) {
      const granted = (await push.isAllowed()) || (!denied && !enabled && (await push.askPermission()));
      setAllowed(granted);
      useNotificationStore.setState({ denied: !granted });
      if (!granted) return;
    }
    useNotificationStore.setState({ enabled: on, knownIds: null, tokenToWithdraw: !on });
  }
  return { on: enabled && allowed, blocked: !allowed && (denied || enabled), turn };
}
