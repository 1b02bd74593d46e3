import type { Place } from '@restaurant-coupon/core/contract/places';
import type { ServerContext } from '../context';
import type { ChainLayer } from './chainLayer';
import { buildGazetteer, type Gazetteer } from './gazetteer';
import { geocode } from './geocode';
import { buildChainLayer } from './storeAddresses';
import { readPlaces } from './storedPlaces';

/** Follows imports of places and of stores. A search waits for the layers that are being rebuilt. */
export class Geocoder {
  readonly #context: ServerContext;
  #gazetteer: Promise<Gazetteer> | undefined;
  #layers: Promise<[Gazetteer, ChainLayer]> | undefined;

  constructor(context: ServerContext) {
    this.#context = context;
    context.catalog.subscribe('stores', () => this.#outdate());
    context.catalog.subscribe('places', () => {
      this.#gazetteer = undefined;
      this.#outdate();
    });
  }

  /** Starts building ahead of the next search, which tries again and reports it if this fails. */
  warm(): void {
    this.#load().catch(() => undefined);
  }

  async search(typed: string): Promise<Place[]> {
    return geocode(...(await this.#load()), typed);
  }

  #outdate(): void {
    const inUse = this.#layers !== undefined;
    this.#layers = undefined;
    if (inUse) this.warm();
  }

  #load(): Promise<[Gazetteer, ChainLayer]> {
    this.#layers ??= this.#build();
    return this.#layers;
  }

  async #build(): Promise<[Gazetteer, ChainLayer]> {
    const { db, catalog } = this.#context;
    try {
      this.#gazetteer ??= readPlaces(db).then(buildGazetteer);
      const gazetteer = await this.#gazetteer;
      return [gazetteer, await buildChainLayer(gazetteer, [...catalog.stores.values()])];
    } catch (error) {
      this.#gazetteer = this.#layers = undefined;
      throw error;
    }
  }
}
