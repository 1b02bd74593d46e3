/** A deleted member keeps only the id, so that it is never given to another. */
interface MemberRow {
  id: string;
  email: string | null;
  passwordHash: string | null;
  nickname: string | null;
  birthday: string | null;
  registeredAt: number;
  deleted: 0 | 1;
}

export interface AccountTables {
  members: MemberRow;
  sessions: { tokenHash: string; memberId: string; expiresAt: number };
  resetCodes: { memberId: string; codeHash: string; expiresAt: number };
  /** `holder` is the device's id, or the member's when a request named no device. */
  pushTokens: { holder: string; memberId: string | null; token: string; updatedAt: number };
}
