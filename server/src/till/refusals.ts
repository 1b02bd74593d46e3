import { Refusal } from '../http/refusal';

export function badTillKey(): Refusal {
  return new Refusal(401, 'till_key_invalid', {
    ja: 'レジ用キーがないか、無効です',
    en: 'The till key is missing, wrong or revoked',
  });
}

export function otherStore(): Refusal {
  return new Refusal(403, 'wrong_store', {
    ja: 'このレジ用キーは別の店舗のものです',
    en: 'This till key belongs to another store',
  });
}

export function mistypedMemberId(): Refusal {
  const wording = {
    ja: '会員番号が正しくありません。12桁の数字を確認してください',
    en: 'The member code is mistyped. Check its 12 digits',
  };
  return new Refusal(400, 'member_id_invalid', wording, { fields: { memberId: wording } });
}

export function unknownMember(): Refusal {
  return new Refusal(404, 'member_not_found', {
    ja: 'この会員番号は登録されていません',
    en: 'No member has this code',
  });
}

export function futureVisit(): Refusal {
  const wording = {
    ja: '来店日時が未来になっています。レジの時計を確認してください',
    en: "The visit is in the future. Check the till's clock and time zone",
  };
  return new Refusal(400, 'visit_in_future', wording, { fields: { visitedAt: wording } });
}

export function conflictingVisit(): Refusal {
  return new Refusal(409, 'visit_conflict', {
    ja: 'この会計はすでに別の内容で登録されています',
    en: 'This visit was already posted with different details',
  });
}

export function unknownReceipt(): Refusal {
  return new Refusal(404, 'receipt_not_found', {
    ja: 'このレシート番号の来店は登録されていません',
    en: 'This store has posted no visit with this receipt id',
  });
}
