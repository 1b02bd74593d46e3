import { type Instant, japanTimeOfDay, MINUTE } from '@restaurant-coupon/core/time/japanTime';
import { Refusal } from '../http/refusal';

export function signInRequired(): Refusal {
  return new Refusal(401, 'unauthorized', { ja: 'ログインしてください', en: 'Sign in to continue' });
}

export function wrongCredentials(): Refusal {
  return new Refusal(401, 'wrong_credentials', {
    ja: 'メールアドレスまたはパスワードが違います',
    en: 'The e-mail address or password is wrong',
  });
}

export function emailTaken(): Refusal {
  const wording = {
    ja: 'このメールアドレスはすでに登録されています',
    en: 'This e-mail address is already registered',
  };
  return new Refusal(409, 'email_taken', wording, { fields: { email: wording } });
}

export function wrongResetCode(): Refusal {
  return new Refusal(400, 'reset_code_invalid', {
    ja: 'メールアドレスまたはコードが違うか、コードの有効期限が切れています',
    en: 'The e-mail address or code is wrong, or the code has expired',
  });
}

export function lockedOut(retryAt: Instant): Refusal {
  // Rounded up, so that a try in the minute named is not too early.
  const time = japanTimeOfDay(Math.ceil(retryAt / MINUTE) * MINUTE);
  const wording = {
    ja: `入力の誤りが続いたため、${time}までご利用いただけません`,
    en: `Too many wrong tries. Try again at ${time}`,
  };
  return new Refusal(429, 'locked', wording, { retryAt });
}
