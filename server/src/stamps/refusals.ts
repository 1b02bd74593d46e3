import { SHARE_WINDOW } from '@restaurant-coupon/core/stamps/sharing';
import { HOUR, type Instant } from '@restaurant-coupon/core/time/japanTime';
import { Refusal } from '../http/refusal';

export function shareWindowClosed(): Refusal {
  const hours = SHARE_WINDOW / HOUR;
  return new Refusal(409, 'share_window_closed', {
    ja: `スタンプを分けられるのは、ご来店から${hours}時間以内です`,
    en: `Stamps can be shared only within ${hours} hours of a visit`,
  });
}

export function shareAlreadyOpen(): Refusal {
  return new Refusal(409, 'share_already_open', {
    ja: '発行中のコードがあります。取り消してからもう一度お試しください',
    en: 'You already have an open code. Cancel it to make another',
  });
}

export function notEnoughStamps(shareable: number): Refusal {
  return new Refusal(409, 'not_enough_stamps', {
    ja: `分けられるボーナススタンプは${shareable}個です`,
    en: `You have ${shareable} bonus ${shareable === 1 ? 'stamp' : 'stamps'} to share`,
  });
}

export function ownCode(): Refusal {
  return new Refusal(409, 'own_share_code', {
    ja: 'ご自身のコードは使えません。お連れの方に入力してもらってください',
    en: 'This is your own code. Ask your companion to enter it',
  });
}

/** `retryAt` comes with the try that starts a lock. */
export function wrongCode(retryAt: Instant | undefined): Refusal {
  const wording = { ja: 'コードが無効か、有効期限が切れています', en: 'Code not valid or expired' };
  return new Refusal(400, 'share_code_invalid', wording, { retryAt });
}
