import type { Bilingual, Language } from '../text/language';

/** Schemas name their errors by these keys, so that a form and the server word them alike. */
const FIELD_MESSAGES = {
  invalid: { ja: '入力内容を確認してください', en: 'Check this value' },
  email: { ja: 'メールアドレスを正しく入力してください', en: 'Enter a valid e-mail address' },
  password: { ja: 'パスワードは8〜128文字で入力してください', en: 'Use 8 to 128 characters' },
  passwordMissing: { ja: 'パスワードを入力してください', en: 'Enter your password' },
  nickname: {
    ja: 'ニックネームを30文字以内で入力してください',
    en: 'Enter a nickname of up to 30 characters',
  },
  birthday: { ja: '正しい生年月日を選んでください', en: 'Choose your date of birth' },
  resetCode: { ja: '8桁のコードを入力してください', en: 'Enter the 8-digit code' },
  shareCode: { ja: '6桁のコードを入力してください', en: 'Enter the 6-digit code' },
  banquetDate: {
    ja: '明日から90日後までの日付を選んでください',
    en: 'Choose a date from tomorrow to 90 days ahead',
  },
  banquetTime: { ja: '営業時間内の時刻を選んでください', en: 'Choose a time within opening hours' },
  partySize: { ja: '人数は2〜100名で入力してください', en: 'Enter a party size from 2 to 100' },
  guestName: { ja: 'お名前を50文字以内で入力してください', en: 'Enter a name of up to 50 characters' },
  phone: { ja: '電話番号を正しく入力してください', en: 'Enter a valid phone number' },
  note: { ja: 'ご要望は500文字以内で入力してください', en: 'Keep the note to 500 characters' },
} satisfies Record<string, Bilingual>;

export type FieldError = keyof typeof FIELD_MESSAGES;

export function isFieldError(message: string): message is FieldError {
  return Object.hasOwn(FIELD_MESSAGES, message);
}

export function fieldMessage(error: FieldError, language: Language): string {
  return FIELD_MESSAGES[error][language];
}

/** The zod parameter that names a schema's error. */
export function failsAs(error: FieldError): { error: FieldError } {
  return { error };
}
