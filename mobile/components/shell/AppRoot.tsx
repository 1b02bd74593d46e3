import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoServerScreen } from '@/components/error/NoServerScreen';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors } from '@/constants/colors';
import { MAX_PAGE_WIDTH } from '@/constants/layout';
import { API_URL } from '@/constants/server';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useLaunch } from '@/hooks/useLaunch';
import { queryClient } from '@/services/queryCache';
import { BackgroundWork } from './BackgroundWork';

export function AppRoot({ children }: { children: ReactNode }): ReactElement | null {
  const ready = useLaunch();
  const drawn = useAfterFrame(ready);
  if (!ready) return null;
  if (!API_URL) return <NoServerScreen />;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="dark" />
      <View style={styles.column}>
        {children}
        {drawn && <ToastHost />}
      </View>
      {drawn && <BackgroundWork />}
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    backgroundColor: colors.background,
    flex: 1,
    maxWidth: MAX_PAGE_WIDTH,
    overflow: 'hidden',
    width: '100%',
  },
});
