import { scatter } from './scatter';
import { around, at, dot, downward, line, outward, shape, sphere, times, type Art, type Oval } from './svg';

const PETAL = 'M0 0C-26-14-26-44-8-54L0-45 8-54C26-44 26-14 0 0Z';

export function cherryBlossom(): Art {
  return [
    dot(2, 5, 58, outward(['#b8406a38', 0.6], '#b8406a00')),
    around(5, shape(PETAL, downward('#ffffff', '#ffe1ea', '#f9a2bb'))),
    around(10, [line('M0 0v-17', '#e5628a', 1.2), dot(0, -18, 2, '#f7c44a')]),
    dot(0, 0, 5, '#e5628a'),
  ];
}

export function fallingPetals(area: Oval, count: number): Art {
  return scatter(area, count, (random) =>
    at(0, 0, shape(PETAL, downward('#ffffff', '#f9b4c8')), {
      scale: random.between(0.3, 0.7),
      flatten: random.between(0.6, 1),
    }),
  );
}

export function mapleLeaf(light: string, dark: string): Art {
  const lobes = [
    [-122, 0.5],
    [122, 0.5],
    [-80, 0.76],
    [80, 0.76],
    [-39, 0.93],
    [39, 0.93],
    [0, 1],
  ] as const;
  const lobe = [
    shape('M0 4C-22-26-18-56 0-100 18-56 22-26 0 4Z', downward(light, dark)),
    line('M0 0v-80', '#ffe9b866', 1.4),
  ];
  return [line('M0 0q4 34-6 60', dark, 3), lobes.map(([turn, scale]) => at(0, 0, lobe, { turn, scale }))];
}

export function firework(radius: number, inner: string, outer: string): Art {
  const spark = (from: number, to: number, colour: string): Art => [
    shape(`M${from} 0L${to} -1.3v2.6Z`, colour),
    dot(to + 1, 0, 1.7, '#fffbe8'),
  ];
  return at(
    0,
    0,
    [
      dot(0, 0, 125, outward(`${inner}66`, `${outer}22`, `${outer}00`)),
      around(36, spark(58, 98, outer)),
      at(0, 0, around(36, spark(40, 76, `${outer}cc`)), { turn: 5 }),
      around(24, spark(20, 52, inner)),
      at(0, 0, around(12, spark(4, 26, '#fff3c4')), { turn: 7 }),
    ],
    { scale: radius / 100 },
  );
}

/** The banded mist of folding screens. */
export function mist(x: number, y: number, width: number, colour: string): Art {
  return line(
    `M${x} ${y}h${width}M${x + width * 0.45} ${y + 30}h${width * 0.2}M${x + width * 0.3} ${y + 60}h${width}`,
    colour,
    38,
  );
}

export function camellia(): Art {
  return [
    around(5, dot(0, -42, 44, sphere('#f2493f', '#b8141f'))),
    at(0, 0, around(5, dot(0, -24, 31, sphere('#f75a4c', '#c81a24'))), { turn: 36 }),
    dot(0, 0, 21, '#fff3d0'),
    times(2, (row) => around(14 - row * 6, dot(0, row * 11 - 20, 4.5, '#f9c022'))),
  ];
}
