import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export default function Launch(): ReactElement {
  return <Redirect href="/coupons" />;
}
