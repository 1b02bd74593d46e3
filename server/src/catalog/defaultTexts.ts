import type { Bilingual } from '@restaurant-coupon/core/text/language';

export const DEFAULT_TERMS: Bilingual = {
  ja: [
    'クーポンは、ご注文の際に画面を店員にお見せください。チラシなどのクーポンと合わせて、1回のご来店につきお一人様2枚までご利用いただけます。',
    '有効期限と利用条件はクーポンごとに異なります。一部の店舗ではお取り扱いのない商品があります。',
    '抽選の賞品、スタンプの特典、お誕生日の特典は、それぞれ1回限りご利用いただけます。',
    '宴会のお申し込みは、店舗からのご連絡をもって確定します。',
    'アカウントを削除すると、スタンプと特典は失われ、元に戻せません。',
  ].join('\n\n'),
  en: [
    'Show a coupon to the clerk when you order. Each person may use up to 2 coupons per visit, counting leaflet coupons and the like.',
    'Each coupon has its own deadline and terms. Some products are not sold at every store.',
    'A lottery prize, stamp benefit or birthday benefit can be used once.',
    'A banquet request becomes a booking when the store contacts you to confirm it.',
    'Deleting your account forfeits your stamps and benefits, and cannot be undone.',
  ].join('\n\n'),
};

export const DEFAULT_PRIVACY: Bilingual = {
  ja: [
    '会員登録をされると、メールアドレス、ニックネーム、生年月日、ハッシュ化したパスワード、スタンプの履歴（店舗、日時、お会計金額）と特典を保存します。',
    '通知をオンにすると、会員登録の有無にかかわらず、端末の通知用トークンを保存します。',
    '宴会のお申し込みでは、お名前、電話番号、日時、人数、ご要望を保存し、店舗にお伝えします。',
    'アプリが作成するランダムな識別子を、抽選を1日1回とするために使い、抽選の結果と賞品、通知用トークンとともに保存します。',
    '現在地は端末の中だけで使い、当社には送信しません。地名検索の語句はサーバーに送信しますが、保存しません。地図の表示にはAppleまたはGoogleの地図サービスを使います。',
    '不正利用を防ぐため、接続元のIPアドレスごとのアクセス回数と、パスワードやコードの入力を誤った回数を短時間記録します。',
    'アカウントはアプリからいつでも削除できます。削除すると、メールアドレス、パスワード、ニックネーム、生年月日、トークン、スタンプ、特典、ログイン中に申し込んだ宴会の連絡先を消去します。来店の記録（会員番号、店舗、日時、お会計金額）は残ります。',
  ].join('\n\n'),
  en: [
    'If you sign up, we store your e-mail address, nickname, date of birth, hashed password, stamp history (store, time and bill) and benefits.',
    'If you turn on notifications, we store your phone’s notification token, whether or not you are a member.',
    'For a banquet request, we store your name, phone number, date, time, party size and note, and pass them to the store.',
    'The app makes a random identifier, which keeps the lottery to one draw a day. We store it with your draws, prizes and notification token.',
    'Your location is used on your phone and is never sent to us. A place search is sent to our server and is not stored. Maps are drawn by Apple’s or Google’s map service.',
    'To prevent abuse, we briefly count the requests from each IP address, and wrong passwords and codes.',
    'You can delete your account in the app at any time. That erases your e-mail address, password, nickname, date of birth, tokens, stamps, benefits and the contact details of banquet requests made while signed in. Records of visits (member number, store, time and bill) remain.',
  ].join('\n\n'),
};
