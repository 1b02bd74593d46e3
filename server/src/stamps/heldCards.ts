import type { StampBalance } from '@restaurant-coupon/core/contract/stamps';
import { stageLevel } from '@restaurant-coupon/core/stamps/stages';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { issueBenefits, stageBenefits } from '../benefits/issue';
import type { Catalog } from '../catalog/catalog';
import type { ServerContext } from '../context';
import { isPostgres } from '../db/dialect';
import type { Trx } from '../db/schema';
import { balanceOf, shareStatus } from './cards';
import type { CardRow, LedgerRow, ShareRow } from './tables';

type Entry = Pick<LedgerRow, 'type' | 'count'> & { storeId?: string; billYen?: number };

/**
 * Cards locked until a transaction ends. A total changes only through `post`, which is why a card
 * equals its ledger. A member's share code changes only while their card is held.
 */
export class HeldCards {
  readonly #cards = new Map<string, CardRow>();
  readonly #openShares = new Map<string, ShareRow>();
  readonly #promoted = new Set<CardRow>();
  readonly #entries: LedgerRow[] = [];

  private constructor(
    private readonly trx: Trx,
    private readonly catalog: Catalog,
    /** Read once the locks are held, since the wait may be long. */
    readonly now: Instant,
  ) {}

  /** Locks in order of id, so that two members who claim each other's codes cannot deadlock. */
  static async hold({ catalog, clock }: ServerContext, trx: Trx, memberIds: string[]): Promise<HeldCards> {
    const cards = await trx
      .selectFrom('stampCards')
      .selectAll()
      .where('memberId', 'in', memberIds)
      .$if(isPostgres(trx), (query) => query.orderBy('memberId').forUpdate())
      .execute();
    // Not a join: after waiting for a lock, PostgreSQL would pair the new card with the old code.
    const shares = await trx
      .selectFrom('shareCodes')
      .selectAll()
      .where('memberId', 'in', memberIds)
      .execute();

    const held = new HeldCards(trx, catalog, clock.now());
    for (const card of cards) held.#cards.set(card.memberId, card);
    for (const share of shares) {
      if (shareStatus(share, held.now) === 'open') held.#openShares.set(share.memberId, share);
    }
    return held;
  }

  /** Undefined for an unknown or deleted member. */
  card(memberId: string): CardRow | undefined {
    return this.#cards.get(memberId);
  }

  openShare(memberId: string): ShareRow | undefined {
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

  async closeShare(
    memberId: string,
    outcome: Pick<ShareRow, 'status'> & { claimedBy?: string },
  ): Promise<void> {
    if (!this.#openShares.delete(memberId)) return;
    await this.trx.updateTable('shareCodes').set(outcome).where('memberId', '=', memberId).execute();
  }

  /** Writes the cards, their new entries, and the benefits of stages newly reached. */
  async save(): Promise<void> {
    const { trx, catalog, now } = this;
    await trx
      .insertInto('stampCards')
      .values([...this.#cards.values()])
      .onConflict((conflict) =>
        conflict.column('memberId').doUpdateSet((row) => ({
          total: row.ref('excluded.total'),
          bonus: row.ref('excluded.bonus'),
          bestLevel: row.ref('excluded.bestLevel'),
          lastVisitAt: row.ref('excluded.lastVisitAt'),
          entries: row.ref('excluded.entries'),
        })),
      )
      .execute();
    if (this.#entries.length > 0) await trx.insertInto('stampLedger').values(this.#entries).execute();
    await issueBenefits(
      trx,
      [...this.#promoted].flatMap((card) => stageBenefits(catalog, card, now)),
    );
  }
}
