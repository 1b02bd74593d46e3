import { Stack, useNavigation } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useIsMember } from '@/hooks/useSession';

/** Sign-in, sign-up and reset lie over what the guest was doing, and close together once one succeeds. */
export function EntryStack(): ReactElement {
  const navigation = useNavigation();
  const isMember = useIsMember();
  useEffect(() => {
    if (isMember) navigation.goBack();
  }, [isMember, navigation]);
  return <Stack screenOptions={{ headerShown: false }} />;
}
