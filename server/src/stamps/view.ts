import type { LedgerEntry, OpenShare, StampCard } from '@restaurant-coupon/core/contract/stamps';
import { SHARE_WINDOW } from '@restaurant-coupon/core/stamps/sharing';
import { japanIso } from '@restaurant-coupon/core/time/japanTime';
import { signInRequired } from '../accounts/refusals';
import type { ServerContext } from '../context';
import { precompiled } from '../db/precompiled';
import { balanceOf, readCards, shareStatus } from './cards';
import type { LedgerRow, Share } from './tables';

const HISTORY_LENGTH = 30;

const selectEntries = precompiled((db, range: { memberId: string; after: number; upTo: number }) =>
  db
    .selectFrom('stampLedger')
    .selectAll()
    .where('memberId', '=', range.memberId)
    .where('position', '>', range.after)
    .where('position', '<=', range.upTo)
    .orderBy('position', 'desc'),
);

export function shareView({ code, count, expiresAt }: Share): OpenShare {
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
  const [[card, share] = []] = await readCards(db, memberId);
  if (!card) throw signInRequired();
  const range = { memberId, after: card.entries - HISTORY_LENGTH, upTo: card.entries };
  const { rows: history } = await db.executeQuery(selectEntries(db, range));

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
