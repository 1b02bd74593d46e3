import type { Language } from '@restaurant-coupon/core/text/language';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';

/** What the client needs from the rest of the app. */
export interface ClientHost {
  token: () => string | null;
  deviceId: () => string;
  language: () => Language;
  onTokenRefused: (token: string) => void;
  onServerTime: (serverTime: Instant, sentAt: Instant) => void;
}

let host: ClientHost;

/** It stands apart from the client, so that a launch draws before it runs axios. */
export function connectClient(app: ClientHost): void {
  host = app;
}

export function clientHost(): ClientHost {
  return host;
}
