import { leaf } from './garnish';
import { camellia, cherryBlossom, fallingPetals, firework, mapleLeaf, mist } from './nature';
import { blob, grid, scatter, specks } from './scatter';
import {
  across,
  at,
  box,
  dot,
  downward,
  inside,
  line,
  outward,
  shape,
  sphere,
  svgDocument,
  times,
  type Art,
} from './svg';

const WIDTH = 1170;
const HEIGHT = 2532;
const EVERYWHERE = [WIDTH / 2, HEIGHT / 2, 820, 1750] as const;

function wallpaper(sky: string, ...scene: Art[]): string {
  return svgDocument(WIDTH, HEIGHT, 1, [box([0, 0, WIDTH, HEIGHT], sky), scene]);
}

/** Seigaiha, the pattern of overlapping waves, from `top` to the foot of the screen. */
function waves(top: number, crest: string, ...troughs: string[]): Art {
  return grid(8, Math.ceil((HEIGHT - top) / 48) + 2, (column, row) => {
    const trough = troughs[(column * 5 + row * row) % troughs.length] ?? crest;
    const rings = times(4, (band) => [dot(0, 0, 96 - band * 22, crest), dot(0, 0, 91 - band * 22, trough)]);
    return at(column * 192 - (row % 2) * 96, top + 96 + row * 48, rings);
  });
}

function hills(top: number, rise: number, fill: string): string {
  return shape(`M0 ${top}q260 ${-rise} 560 0t610 ${-rise / 3}V${HEIGHT}H0Z`, fill);
}

export function cherryWallpaper(): string {
  const clusters = [
    [1010, 900],
    [760, 1090],
    [470, 1150],
    [930, 1290],
    [150, 1900],
    [420, 2040],
    [730, 2090],
    [200, 2290],
  ] as const;
  return wallpaper(
    downward('#a9d4f0', ['#fbe6ee', 0.45], '#f7b4c8'),
    scatter(EVERYWHERE, 34, (random) =>
      dot(0, 0, random.between(60, 150), outward(['#ffffff40', 0.7], '#ffffff00')),
    ),
    shape(
      'M1170 850C960 1010 720 1130 330 1170 730 1160 980 1050 1170 910ZM0 1850C240 2000 520 2090 880 2090 520 2120 220 2050 0 1915Z',
      '#6b4438',
    ),
    line('M1010 990q-10 190-120 350M220 2000q30 170-40 330', '#6b4438', 14),
    clusters.map(([x, y]) => scatter([x, y, 175, 125], 9, () => at(0, 0, cherryBlossom(), { scale: 1.3 }))),
    fallingPetals(EVERYWHERE, 80),
  );
}

export function fireworksWallpaper(): string {
  const bursts = [
    [760, 1080, 390, '#ffd36a', '#ff7a9c'],
    [270, 1480, 270, '#ffffff', '#6fd6ff'],
    [900, 1720, 200, '#fff0a0', '#8fe89a'],
    [190, 860, 150, '#ffc4f0', '#b89aff'],
    [540, 1860, 120, '#fff0c0', '#ffb04a'],
  ] as const;
  return wallpaper(
    downward('#070c2c', '#16215c', ['#59408a', 0.85]),
    specks(EVERYWHERE, 260, 2.6, '#ffffffc0', '#ffffff60'),
    bursts.map(([x, y, radius, inner, outer]) => [
      box([x - 2, y, 4, 2150 - y], downward('#ffe9b000', '#ffe9b055')),
      at(x, y, firework(radius, inner, outer)),
    ]),
    hills(2130, 150, '#151845'),
    specks([585, 2150, 640, 26], 90, 5, '#ffd98a', '#ffb35c'),
    waves(2170, '#4c5aa8', '#111a4c', '#172360'),
  );
}

export function autumnWallpaper(): string {
  const tints = [
    ['#f2542d', '#b81d1a'],
    ['#fb9a2c', '#e2541c'],
    ['#fbd04a', '#ee9622'],
  ] as const;
  const foliage = (x: number, y: number, rx: number, ry: number, count: number, scale: number): Art =>
    scatter([x, y, rx, ry], count, (random) => {
      const [light, dark] = random.pick(tints);
      return at(0, 0, mapleLeaf(light, dark), { scale });
    });
  return wallpaper(
    downward('#3a2350', ['#a8484c', 0.45], ['#f7b064', 0.78]),
    dot(480, 1230, 520, outward(['#fff0c055', 0.5], '#fff0c000')),
    dot(480, 1230, 290, sphere('#fffbe6', '#fbe0a0')),
    mist(-60, 1380, 420, '#f9cfa0'),
    mist(720, 1560, 400, '#fbd9a8'),
    hills(1980, 260, '#b8563e'),
    hills(2160, -200, '#7c2f34'),
    hills(2330, 160, '#471c2c'),
    line('M1190 800Q980 980 760 1010M1060 900q0 200-110 340', '#3a1820', 13),
    foliage(1020, 1010, 300, 250, 22, 1.15),
    foliage(585, 1750, 620, 520, 11, 0.7),
    foliage(160, 2400, 520, 230, 26, 1.3),
  );
}

export function snowWallpaper(): string {
  const blooms = [
    [930, 1230, 1.7],
    [610, 1500, 1.35],
    [230, 2020, 1.9],
    [640, 2230, 1.4],
  ] as const;
  return wallpaper(
    downward('#41608f', '#9db8d6', '#eef3f8'),
    hills(2080, 220, '#dfe9f4'),
    hills(2300, -180, '#fafcff'),
    line('M1190 1120Q860 1260 600 1510M-20 1930q360 110 670 300', '#4a3630', 20),
    blooms.map(([x, y, scale], index) =>
      at(
        x,
        y,
        [
          [-20, 60, 150, 215].map((turn) =>
            at(0, 0, leaf(165, '#3f8f52', '#17502e'), { turn: turn + index * 25 }),
          ),
          shape(blob([0, -52, 98, 56], 0.12, 16), downward(['#ffffff', 0.5], '#d9e5f3')),
          camellia(),
        ],
        { scale },
      ),
    ),
    scatter(EVERYWHERE, 240, (random) =>
      dot(0, 0, random.between(4, 17), outward(['#ffffffe6', 0.55], '#ffffff00')),
    ),
  );
}

export function fujiWallpaper(): string {
  const mountain =
    'M-160 1960C180 1800 390 1500 490 1270l50 14 45-16 50 16 45-14C780 1500 990 1800 1330 1960Z';
  return wallpaper(
    downward('#f6d9b8', ['#fdf1dc', 0.3], ['#f9c49a', 0.75]),
    dot(790, 1170, 250, downward('#ee4f34', '#f58a4c')),
    mist(-40, 1040, 330, '#ffffff'),
    shape(mountain, across('#3f74ab', '#1f4478')),
    inside(
      shape(mountain, '#000'),
      shape(
        'M300 1200H870V1500l-95 50-45-70-50 120-55-105-55 125-45-130-62 95-22-100-141 60Z',
        across(['#ffffff', 0.45], '#cfdff2'),
      ),
    ),
    mist(760, 1640, 360, '#fbe3b0'),
    mist(-110, 1750, 380, '#fff6e0'),
    waves(1900, '#f6f1e4', '#1f4478', '#2c5c96', '#3f79b0'),
  );
}

export function sunlightWallpaper(): string {
  const canopy = (y: number, count: number, length: number, light: string, dark: string): Art =>
    scatter([585, y, 800, 430], count, (random) => leaf(length * random.between(0.8, 1.2), light, dark));
  return wallpaper(
    downward('#2e7d32', ['#8fcf7c', 0.35], ['#eaf5c8', 0.62], '#53b175'),
    dot(880, 760, 720, outward('#fffde6', ['#fff8c070', 0.35], '#fff8c000')),
    times(6, (ray) =>
      at(880, 700, shape('M-8 0h16l80 1700H-88Z', downward('#fffde680', '#fffde600')), {
        turn: ray * 11 - 8,
      }),
    ),
    canopy(230, 70, 190, '#b5e06c', '#6cb84a'),
    canopy(40, 80, 240, '#4fa548', '#1f6a2c'),
    scatter([585, 1500, 680, 800], 46, (random) =>
      dot(0, 0, random.between(18, 80), outward(['#fffde655', 0.75], '#fffde600')),
    ),
    canopy(2560, 60, 200, '#a5d96c', '#53b175'),
    canopy(2740, 60, 250, '#4fa548', '#1f6a2c'),
  );
}
