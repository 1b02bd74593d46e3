import type { Coupon, NewsItem, Stage, Store, Wallpaper } from '@restaurant-coupon/core/contract/catalog';
import type { Database } from '../db/schema';
import { byId, readDocuments } from './documents';
import { type Settings, settingsFrom } from './settings';
import { readVersions, type Topic } from './versions';

type Subscriber = () => void | Promise<void>;

/** What is published, in memory. Maps are by id and in the staff's order, and are replaced on a change. */
export class Catalog {
  stores: ReadonlyMap<string, Store> = new Map();
  /** Of every kind, whether valid now or not. */
  coupons: ReadonlyMap<string, Coupon> = new Map();
  /** With the items that are still withheld. */
  news: ReadonlyMap<string, NewsItem> = new Map();
  wallpapers: ReadonlyMap<string, Wallpaper> = new Map();
  /** Lowest level first. */
  stages: readonly Stage[] = [];
  settings: Settings = settingsFrom([]);
  /** Whether the last refresh succeeded. */
  isCurrent = false;

  readonly #db: Database;
  readonly #versions = new Map<Topic, number>();
  readonly #subscribers: { topic: Topic; subscriber: Subscriber }[] = [];
  #refreshing: Promise<unknown> = Promise.resolve();

  constructor(db: Database) {
    this.#db = db;
  }

  /** `subscriber` runs after each later change. If it fails, the next refresh runs it again. */
  subscribe(topic: Topic, subscriber: Subscriber): void {
    this.#subscribers.push({ topic, subscriber });
  }

  /** Takes in what any process has changed, and waits for subscribers. A server polls with this. */
  refresh(): Promise<void> {
    const refreshed = this.#refreshing.then(() => this.#takeInChanges());
    this.#refreshing = refreshed.then(
      () => (this.isCurrent = true),
      () => (this.isCurrent = false),
    );
    return refreshed;
  }

  async #takeInChanges(): Promise<void> {
    const versions = await readVersions(this.#db);
    const changed = versions.filter(({ topic, version }) => this.#versions.get(topic) !== version);
    for (const { topic } of changed) await this.#load(topic);
    for (const { topic, version } of changed) {
      for (const entry of this.#subscribers) if (entry.topic === topic) await entry.subscriber();
      this.#versions.set(topic, version);
    }
  }

  async #load(topic: Topic): Promise<void> {
    const db = this.#db;
    if (topic === 'stores') this.stores = byId(await readDocuments(db, topic));
    if (topic === 'coupons') this.coupons = byId(await readDocuments(db, topic));
    if (topic === 'news') this.news = byId(await readDocuments(db, topic));
    if (topic === 'wallpapers') this.wallpapers = byId(await readDocuments(db, topic));
    if (topic === 'stages') this.stages = (await readDocuments(db, topic)).sort((a, b) => a.level - b.level);
    if (topic === 'settings') this.settings = settingsFrom(await readDocuments(db, topic));
  }
}
