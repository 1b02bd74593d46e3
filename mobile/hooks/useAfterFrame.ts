import { useEffect, useState } from 'react';
import { afterFrame } from '@/services/frames';

/** Turns true, for good, once a frame has been drawn with `condition` true. */
export function useAfterFrame(condition: boolean): boolean {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    if (condition) void afterFrame().then(() => setDrawn(true));
  }, [condition]);
  return drawn;
}
