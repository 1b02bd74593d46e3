import { seededRandom, type Random } from '../../src/demo/random';
import { at, dot, times, type Art, type Oval } from './svg';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Strews pieces over an area, each turned by up to `spin` degrees. A jittered spiral leaves no bald spots. */
export function scatter(area: Oval, count: number, piece: (random: Random) => Art, spin = 180): Art {
  const [x, y, rx, ry] = area;
  const random = seededRandom([...area, count].join());
  const spots = Array.from({ length: count }, (_, index) => {
    const reach = Math.sqrt((index + random.between(0, 1)) / count);
    const angle = index * GOLDEN_ANGLE + random.between(-1, 1) / Math.sqrt(index + 1);
    return { x: x + Math.cos(angle) * reach * rx, y: y + Math.sin(angle) * reach * ry };
  });
  return spots
    .sort((a, b) => a.y - b.y)
    .map((spot) =>
      at(spot.x, spot.y, piece(random), {
        scale: random.between(0.8, 1.15),
        turn: random.between(-spin, spin),
      }),
    );
}

export function specks(area: Oval, count: number, radius: number, ...colours: string[]): Art {
  return scatter(area, count, (random) => dot(0, 0, radius * random.between(0.5, 1.2), random.pick(colours)));
}

/** The path of an uneven oval, whose radius strays by up to the fraction `wobble`. */
export function blob(area: Oval, wobble = 0.15, lobes = 10): string {
  const [x, y, rx, ry] = area;
  const random = seededRandom(area.join());
  const corners = Array.from({ length: lobes }, (_, index) => {
    const reach = 1.04 + random.between(-wobble, wobble);
    const angle = (index / lobes) * 2 * Math.PI;
    return { x: x + Math.cos(angle) * reach * rx, y: y + Math.sin(angle) * reach * ry };
  });
  const curves = corners.map((corner, index) => {
    const next = corners[(index + 1) % lobes] ?? corner;
    return {
      control: `${corner.x} ${corner.y}`,
      end: `${(corner.x + next.x) / 2} ${(corner.y + next.y) / 2}`,
    };
  });
  return `M${curves.at(-1)?.end ?? ''}${curves.map(({ control, end }) => `Q${control} ${end}`).join('')}Z`;
}

export function grid(columns: number, rows: number, draw: (column: number, row: number) => Art): Art {
  return times(rows, (row) => times(columns, (column) => draw(column, row)));
}
