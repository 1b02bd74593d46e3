import type { StampBalance } from '@restaurant-coupon/core/contract/stamps';
import { stageLevel } from '@restaurant-coupon/core/stamps/stages';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { issueBenefits, newBenefit, stageAwards } from '../benefits/issue';
import type { Catalog } from '../catalog/catalog';
import type { ServerContext } from '../context';
import { isPostgres } from '../db/dialect';
import { precompiled } from '../db/precompiled';
import type { Trx } from '../db/schema';
import { enqueue } from '../db/transaction';
import { balanceOf, readCards, shareStatus } from './cards';
import type { CardRow, LedgerRow, Share } from './tables';

type Entry = Pick<LedgerRow, 'type' | 'count'> & { storeId?: string; billYen?: number };

/** In order of id, so that two members who claim each other's codes cannot deadlock. */
const lockCards = precompiled((db, ...memberIds: string[]) =>
  db.selectFrom('stampCards').select([]).where('memberId', 'in', memberIds).orderBy('memberId').forUpdate(),
);

const writeCards = precompiled((db, ...cards: CardRow[]) =>
  db
    .insertInto('stampCards')
    .values(cards)
    .onConflict((conflict) =>
      conflict.column('memberId').doUpdateSet((row) => ({
        total: row.ref('excluded.total'),
        bonus: row.ref('excluded.bonus'),
        bestLevel: row.ref('excluded.bestLevel'),
        lastVisitAt: row.ref('excluded.lastVisitAt'),
        entries: row.ref('excluded.entries'),
      })),
    ),
);

const insertEntries = precompiled((db, ...entries: LedgerRow[]) =>
  db.insertInto('stampLedger').values(entries),
);

/**
 * Cards locked until a transaction ends. A total changes only through `post`, which is why a card
 * equals its ledger. A member's share code changes only while their card is held.
 */
export class HeldCards {
  readonly #cards = new Map<string, CardRow>();
  readonly #openShares = new Map<string, Share>();
  readonly #promoted = new Set<CardRow>();
  readonly #entries: LedgerRow[] = [];

  private constructor(
    private readonly trx: Trx,
    private readonly catalog: Catalog,
    /** Read once the locks are held, since the wait may be long. */
    readonly now: Instant,
  ) {}

  static async hold({ catalog, clock }: ServerContext, trx: Trx, memberIds: string[]): Promise<HeldCards> {
    // Apart from the read: after waiting for a lock, PostgreSQL would pair the new card with the old code.
    if (isPostgres(trx)) await enqueue(trx, lockCards(trx, ...memberIds));
    const found = await readCards(trx, ...memberIds);
    const held = new HeldCards(trx, catalog, clock.now());
    for (const [card, share] of found) {
      held.#cards.set(card.memberId, card);
      if (share && shareStatus(share, held.now) === 'open') held.#openShares.set(card.memberId, share);
    }
    return held;
  }

  /** Undefined for an unknown or deleted member. */
  card(memberId: string): CardRow | undefined {
    return this.#cards.get(memberId);
  }

  openShare(memberId: string): Share | undefined {
    return this.#openShares.get(memberId);
  }

  balance(card: CardRow): StampBalance {
    return balanceOf(card, this.openShare(card.memberId), this.catalog.stages);
  }

  post(card: CardRow, { type, count, storeId, billYen }: Entry): void {
    if (count === 0) return;
    // The total before a loss counts too: its stage may have been published since the last entry.
    const level = stageLevel(this.catalog.stages, card.total + Math.max(0, count));
    if (level > card.bestLevel) {
      card.bestLevel = level;
      this.#promoted.add(card);
    }
    card.total += count;
    this.#entries.push({
      memberId: card.memberId,
      position: ++card.entries,
      type,
      count,
      storeId: storeId ?? null,
      billYen: billYen ?? null,
      createdAt: this.now,
    });
  }

  async closeShare(memberId: string, outcome: Pick<Share, 'status'> & { claimedBy?: string }): Promise<void> {
    if (!this.#openShares.delete(memberId)) return;
    await enqueue(this.trx, this.trx.updateTable('shareCodes').set(outcome).where('memberId', '=', memberId));
  }

  /** Writes the cards, their new entries, and the benefits of stages newly reached. */
  async save(): Promise<void> {
    const { trx, catalog, now } = this;
    await enqueue(trx, writeCards(trx, ...this.#cards.values()));
    if (this.#entries.length > 0) await enqueue(trx, insertEntries(trx, ...this.#entries));
    await issueBenefits(
      trx,
      [...this.#promoted].flatMap((card) => stageAwards(catalog, card, now)).map(newBenefit),
    );
  }
}
