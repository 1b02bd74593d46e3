import { type FieldError, fieldMessage } from '@restaurant-coupon/core/contract/fieldMessages';
import type { RefusalBody } from '@restaurant-coupon/core/contract/http';
import type { Bilingual, Language } from '@restaurant-coupon/core/text/language';
import { type Instant, japanIso } from '@restaurant-coupon/core/time/japanTime';

export interface RefusalDetails {
  fields?: Record<string, FieldError | Bilingual>;
  retryAt?: Instant;
}

/** Thrown to turn a request down. A command that meets one prints its English message. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly wording: Bilingual,
    readonly details: RefusalDetails = {},
  ) {
    super(wording.en);
  }

  body(language: Language): RefusalBody {
    const { fields, retryAt } = this.details;
    const worded = Object.entries(fields ?? {}).map(([name, error]): [string, string] => [
      name,
      typeof error === 'string' ? fieldMessage(error, language) : error[language],
    ]);
    return {
      code: this.code,
      message: this.wording[language],
      ...(worded.length > 0 && { fields: Object.fromEntries(worded) }),
      ...(retryAt !== undefined && { retryAt: japanIso(retryAt) }),
    };
  }
}

/** The refusal that a failed schema gives, for rules that a route checks itself. */
export function invalidInput(fields: RefusalDetails['fields']): Refusal {
  return new Refusal(
    400,
    'invalid_input',
    { ja: '入力内容を確認してください', en: 'Check what you entered' },
    { fields },
  );
}

export function notFound(): Refusal {
  return new Refusal(404, 'not_found', { ja: '見つかりませんでした', en: 'Not found' });
}
