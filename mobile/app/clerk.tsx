import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ClerkScreen } from '@/components/clerk/ClerkScreen';

export default function ClerkRoute(): ReactElement {
  const { offer = '' } = useLocalSearchParams<{ offer?: string }>();
  return <ClerkScreen key={offer} openedKey={offer} />;
}
