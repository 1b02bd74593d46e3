import { useEffect, useState } from 'react';
import { canPlaceCalls } from '@/services/telephony';

export function useCanCall(): boolean {
  const [canCall, setCanCall] = useState(false);
  useEffect(() => void canPlaceCalls().then(setCanCall), []);
  return canCall;
}
