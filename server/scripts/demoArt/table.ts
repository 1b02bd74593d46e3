import { grid, scatter } from './scatter';
import { at, blurred, box, dot, line, oval, outward, sphere, svgDocument, times, type Art } from './svg';

const WIDTH = 800;
const HEIGHT = 600;
const PIXELS_PER_UNIT = 1.2;

function covering(light: string, dark: string): string {
  return box([0, 0, WIDTH, HEIGHT], sphere(light, dark));
}

export function wood(light: string, dark: string): Art {
  return [
    covering(light, dark),
    scatter(
      [400, 300, 560, 420],
      170,
      (random) =>
        line(
          `M-170 0q90 ${random.between(-9, 9)} 170 0t170 0`,
          random.pick(['#5a2d0a14', '#5a2d0a0c', '#ffffff14']),
          random.between(1, 4),
        ),
      1,
    ),
    times(4, (plank) => line(`M0 ${70 + plank * 155}h${WIDTH}`, '#3c1c0530', 2.5)),
  ];
}

export function linen(light: string, dark: string): Art {
  return [
    covering(light, dark),
    times(100, (thread) => line(`M${thread * 8} 0v${HEIGHT}M0 ${thread * 6}h${WIDTH}`, '#ffffff10', 1.5)),
  ];
}

export function gingham(light: string, dark: string): Art {
  return [
    covering(light, dark),
    times(8, (stripe) => [
      box([stripe * 110 - 15, 0, 55, HEIGHT], '#ffffff40'),
      box([0, stripe * 80, WIDTH, 40], '#ffffff40'),
    ]),
  ];
}

export function polkaDots(light: string, dark: string): Art {
  return [
    covering(light, dark),
    grid(10, 11, (column, row) => dot(column * 90 + (row % 2) * 45, row * 60, 9, '#ffffff55')),
  ];
}

/** Sunlight through leaves, which the chain is named after. */
function dappledLight(): Art {
  return scatter([130, 60, 420, 240], 16, (random) =>
    oval([0, 0, random.between(80, 150), 80], outward('#fffbe030', '#fffbe000')),
  );
}

/** A 4:3 picture of dishes drawn about the origin, which lies low enough to clear a card's badges. */
export function served(cloth: Art, dishes: Art): string {
  return svgDocument(WIDTH, HEIGHT, PIXELS_PER_UNIT, [cloth, dappledLight(), at(400, 330, dishes)]);
}

export function steam(x: number, y: number): Art {
  const wisps = times(3, (wisp) =>
    line(`M${wisp * 52 - 52} ${(wisp % 2) * -22}c-30-34 28-58 4-94s-6-44 4-58`, '#ffffff70', 12),
  );
  return at(x, y, blurred(7, wisps));
}
