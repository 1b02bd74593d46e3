import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppRoot } from '@/components/shell/AppRoot';
import { colors } from '@/constants/colors';

export { CrashScreen as ErrorBoundary } from '@/components/error/CrashScreen';

// A page opened by a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <AppRoot>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="clerk" options={{ animation: 'none', gestureEnabled: false }} />
      </Stack>
    </AppRoot>
  );
}
