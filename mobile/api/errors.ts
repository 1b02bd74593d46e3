import type { RefusalBody } from '@restaurant-coupon/core/contract/http';

/** No usable reply came: no signal, a timeout, a server fault, or a Wi-Fi portal's page. */
export class UnreachableError extends Error {}

/** The server said no, in words fit to show. */
export class RefusedError extends Error {
  readonly status: number;
  readonly refusal: RefusalBody;

  constructor(status: number, refusal: RefusalBody) {
    super(refusal.message);
    this.status = status;
    this.refusal = refusal;
  }
}
