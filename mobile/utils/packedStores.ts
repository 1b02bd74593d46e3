import type { OpeningSpan, Store } from '@restaurant-coupon/core/contract/catalog';

type Row = [
  id: string,
  name: string,
  kana: string,
  address: string,
  lat: number,
  lng: number,
  phone: string,
  hours: number,
  holidayNote: number,
  services: number,
  banquetEnabled: 0 | 1,
];

/**
 * Stores as the phone keeps them. Android holds about 2 MB an entry, which plain JSON passes at
 * 2,600 stores, so rows are tuples and the values that stores share are kept once, in `texts`.
 */
export interface PackedStores {
  texts: string[];
  rows: Row[];
}

const SPAN = /(\d)(\d\d)(\d\d)(\d\d)(\d\d)/g;

function packHours(hours: OpeningSpan[]): string {
  return hours.map(({ weekday, open, close }) => `${weekday}${open}${close}`.replace(/:/g, '')).join('');
}

function unpackHours(text: string): OpeningSpan[] {
  return [...text.matchAll(SPAN)].map((match) => ({
    weekday: Number(match[1]),
    open: match.slice(2, 4).join(':'),
    close: match.slice(4, 6).join(':'),
  }));
}

export function packStores(stores: Store[]): PackedStores {
  const positions = new Map<string, number>();
  const share = (text: string): number => {
    const position = positions.get(text) ?? positions.size;
    positions.set(text, position);
    return position;
  };
  const rows = stores.map((store): Row => [
    store.id,
    store.name,
    store.kana,
    store.address,
    store.lat,
    store.lng,
    store.phone,
    share(packHours(store.hours)),
    share(store.holidayNote),
    share(JSON.stringify(store.services)),
    store.banquetEnabled ? 1 : 0,
  ]);
  return { texts: [...positions.keys()], rows };
}

export function unpackStores({ texts, rows }: PackedStores): Store[] {
  const reader = <T>(read: (text: string) => T): ((position: number) => T) => {
    const known: T[] = [];
    return (position) => (known[position] ??= read(texts[position] ?? ''));
  };
  const hoursAt = reader(unpackHours);
  const noteAt = reader(String);
  const servicesAt = reader((text) => JSON.parse(text) as string[]);
  return rows.map(([id, name, kana, address, lat, lng, phone, hours, note, services, banquets]) => ({
    id,
    name,
    kana,
    address,
    lat,
    lng,
    phone,
    hours: hoursAt(hours),
    holidayNote: noteAt(note),
    services: servicesAt(services),
    banquetEnabled: banquets === 1,
  }));
}
