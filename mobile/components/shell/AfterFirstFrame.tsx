import { type ReactNode, useEffect, useState } from 'react';
import { afterFrame } from '@/services/frames';

/** Mounts its children once what is around them has been drawn. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => void afterFrame().then(() => setDrawn(true)), []);
  return drawn && children;
}
