import type { LedgerEntry, OpenShare, StampCard } from '@restaurant-coupon/core/contract/stamps';
import { SHARE_WINDOW } from '@restaurant-coupon/core/stamps/sharing';
import { japanIso } from '@restaurant-coupon/core/time/japanTime';
import { signInRequired } from '../accounts/refusals';
import type { ServerContext } from '../context';
import { balanceOf, shareStatus } from './cards';
import type { LedgerRow, ShareRow } from './tables';

const HISTORY_LENGTH = 30;

export function shareView({ code, count, expiresAt }: ShareRow): OpenShare {
  return { code, count, expiresAt: japanIso(expiresAt) };
}

function entryView({ position, type, count, storeId, billYen, createdAt }: LedgerRow): LedgerEntry {
  return {
    id: String(position),
    type,
    count,
    storeId: storeId ?? undefined,
    billYen: billYen ?? undefined,
    createdAt: japanIso(createdAt),
  };
}

export async function cardView({ db, catalog, clock }: ServerContext, memberId: string): Promise<StampCard> {
  // One statement, so that a claim cannot fall between the card and its code.
  const card = await db
    .selectFrom('stampCards')
    .leftJoin('shareCodes', 'shareCodes.memberId', 'stampCards.memberId')
    .selectAll('stampCards')
    .select(['code', 'count', 'expiresAt', 'status', 'claimedBy'])
    .where('stampCards.memberId', '=', memberId)
    .executeTakeFirst();
  if (!card) throw signInRequired();
  const history = await db
    .selectFrom('stampLedger')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('position', '>', card.entries - HISTORY_LENGTH)
    .where('position', '<=', card.entries)
    .orderBy('position', 'desc')
    .execute();

  const share = card.code === null ? undefined : (card as ShareRow);
  const lastShare = share && { ...shareView(share), status: shareStatus(share, clock.now()) };
  const openShare = lastShare?.status === 'open' ? share : undefined;
  return {
    ...balanceOf(card, openShare, catalog.stages),
    stages: [...catalog.stages],
    openShare: openShare ? shareView(openShare) : null,
    lastShare: lastShare ?? null,
    shareUntil: card.lastVisitAt === null ? null : japanIso(card.lastVisitAt + SHARE_WINDOW),
    history: history.map(entryView),
  };
}
