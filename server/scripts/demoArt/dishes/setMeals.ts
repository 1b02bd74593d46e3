import {
  broccoli,
  cabbage,
  leaf,
  lemonWedge,
  lettuce,
  misoSoup,
  parsley,
  riceBowl,
  sesame,
  tomato,
} from '../garnish';
import { airy, battered, crumbed, fluffy, glazed, grilled, shine, tender } from '../materials';
import { blob, scatter, specks } from '../scatter';
import {
  across,
  at,
  blurred,
  box,
  dot,
  downward,
  inside,
  line,
  outward,
  oval,
  shape,
  sphere,
  times,
  type Art,
} from '../svg';
import { steam } from '../table';
import { CELADON, CHARCOAL, CREAMWARE, INDIGO, plate, PORCELAIN, shadow, type Glaze } from '../tableware';

/** A main dish in front of its rice and miso soup. */
function setMeal(glaze: Glaze, main: Art): Art {
  return [
    riceBowl(-105, -208),
    misoSoup(115, -205),
    at(0, 56, [plate(350, glaze, 0.55), at(0, -6, main, { scale: 1.12 })]),
  ];
}

export function karaage(): Art {
  const pieces = [
    [-5, -50],
    [112, -38],
    [-85, 25],
    [165, 35],
    [48, 25],
    [45, -88],
    [-15, 85],
    [100, 88],
  ] as const;
  return setMeal(PORCELAIN, [
    lettuce([40, 20, 215, 115]),
    cabbage([-160, -45, 85, 58]),
    tomato(-215, 25),
    pieces.map(([x, y]) =>
      battered(
        shape(blob([x, y, 66, 53], 0.2, 9), sphere('#f3b950', '#d9862a', '#a9541a')),
        specks([x, y, 48, 38], 16, 9, '#9c451260', '#ffd98070'),
      ),
    ),
    lemonWedge(-150, 88, 22),
  ]);
}

export function tonkatsu(): Art {
  const slices = [52, 68, 76, 78, 72].map((half, index) =>
    at(
      158 - index * 66,
      22 + index * 9,
      [
        crumbed(box([-42, -half - 8, 88, half * 2 + 16], across('#d98a2b', '#f0b548', '#cf7d24'), 34)),
        oval([-14, 2, 23, half - 6], '#f6dfae'),
        oval([-14, 2, 19, half - 11], outward('#f6cdb8', ['#f9e6d0', 0.7], '#ecd0ad')),
        scatter([-14, 2, 9, half - 26], 14, () => line('M-4-4l8 8', '#d9ac8c66', 1.5), 15),
      ],
      { turn: 14 },
    ),
  );
  return setMeal(CHARCOAL, [
    cabbage([-50, -78, 140, 66]),
    tomato(135, -92),
    parsley(196, -62),
    slices,
    glazed(line('M-85 28q24 44 46 6t44-4 44-6 44-6 60-6', '#5c230c', 15)),
    sesame([50, 18, 130, 22], 30),
    lemonWedge(-215, 25, 50),
    glazed(shape(blob([-160, 108, 22, 14]), '#f2c21b')),
  ]);
}

export function grilledSalmon(): Art {
  const fillet = 'M-215 22C-225-50-120-88 0-78S190-30 228 42C214 66 170 44 110 34S10 40-50 64-205 92-215 22Z';
  return setMeal(INDIGO, [
    tender(at(-275, 60, leaf(540, '#6db548', '#2c7430'), { turn: -14, flatten: 0.72 })),
    grilled(
      at(0, 22, shape(fillet, '#e0672f')),
      line('M-212-8C-190-70-90-92 0-82S190-34 228 38', '#5f4a3c', 17),
    ),
    grilled(
      shape(fillet, sphere('#ffc08a', '#fb9a58', '#ec7c3a')),
      inside(shape(fillet, '#000'), [
        times(12, (flake) => line(`M${flake * 36 - 185} -90q-52 78 4 170`, '#ffe6c880', 3)),
        blurred(
          3.5,
          times(6, (bar) =>
            line(`M${bar * 62 - 178} ${Math.abs(bar - 2) * 9 - 62}l40 ${78 - bar * 7}`, '#8a3a0ca8', 11),
          ),
        ),
        blurred(9, line('M-200-20C-170-70-90-84 0-74S180-30 220 36', '#b8601aa0', 26)),
      ]),
    ),
    tender(at(85, 108, leaf(135), { turn: -14 })),
    airy(shape(blob([160, 86, 42, 32]), '#fffdf4'), oval([160, 72, 16, 10], '#b9793c')),
    lemonWedge(15, 112, -8),
  ]);
}

export function friedPrawn(x: number, y: number, turn: number, coat = crumbed, colour = '#eaa63a'): Art {
  const fin = shape('M0-11C24-24 58-18 74 0 56 16 22 20 0 11Z', across('#ffa066', '#f0502a', '#cf2a18'));
  return at(
    x,
    y,
    [
      glazed(at(118, -6, fin, { turn: -32 }), at(118, -2, fin, { turn: 10 })),
      coat(
        shape(
          'M-150 6C-156-44-60-46 20-36S120-26 132-14Q138 4 124 14C60 22-20 40-90 44-130 46-148 32-150 6Z',
          downward('#fbd06a', colour, '#cf7f24'),
        ),
      ),
    ],
    { turn },
  );
}

export function friedPrawns(): Art {
  return setMeal(CELADON, [
    cabbage([-115, -62, 120, 62]),
    tomato(-228, 0),
    friedPrawn(-40, -8, -30),
    friedPrawn(35, 32, -24),
    friedPrawn(85, 82, -16),
    fluffy(
      shape(blob([-130, 88, 62, 38]), '#fff6d6'),
      specks([-130, 84, 46, 25], 26, 4, '#f7cf45', '#6aa83a', '#ffffff'),
    ),
    parsley(-208, 62),
  ]);
}

export function hamburgSteak(): Art {
  const wedge = shape('M-48 8Q0-46 48 8 0 30-48 8Z', downward('#ffe08a', '#f2b544', '#b9701f'));
  return [
    shadow([10, 50, 350, 205]),
    oval([0, 38, 355, 212], '#8d5426'),
    oval([0, 20, 355, 212], sphere('#dca562', '#b87838')),
    at(0, 6, plate(315, CHARCOAL)),
    scatter([-190, -30, 62, 50], 70, () => [
      oval([1, 2, 11, 9], '#8a5a10'),
      oval([0, 0, 10, 8], sphere('#fff08a', '#f7bf1e')),
    ]),
    broccoli(-95, -118),
    broccoli(-22, -135),
    [75, 135].map((x) =>
      glazed(at(x, x / 3 - 150, box([-38, -18, 76, 36], downward('#ff9a3c', '#ec6a14'), 17), { turn: 35 })),
    ),
    [-48, -2, 44].map((y) => grilled(at(232, y, wedge, { turn: 22 }))),
    glazed(shape(blob([5, 72, 200, 92], 0.1, 14), '#742a10')),
    battered(
      shape(blob([5, 25, 168, 112], 0.03), sphere('#b8733a', '#9a5528', '#733a1a')),
      specks([5, 30, 150, 96], 110, 5, '#3d170755', '#d9904c44'),
    ),
    glazed(
      shape(
        'M-130 0C-120-80 130-90 146-4 152 40 128 44 122 84S88 110 84 84 50 74 44 112 4 132 0 98-40 76-52 100-88 100-88 70-136 50-130 0Z',
        sphere('#a8421a', '#76250c'),
      ),
    ),
    tender(shape(blob([0, -22, 108, 62], 0.1, 12), outward(['#ffffff', 0.82], '#f3d9a0'))),
    glazed(oval([4, -34, 42, 34], sphere('#ffcb38', '#ff9d0a'))),
    specks([0, -20, 80, 42], 26, 2.2, '#3f7f26', '#3a2a20'),
    dot(-10, -47, 6, '#ffffffb0'),
    shine('M-116 4q-2 22 16 38M-72 62l2 22M18 66l2 36M100 50l2 34'),
    shine('M-168 84q20 42 80 56M70 148q50-4 86-26'),
    steam(10, -120),
  ];
}

export function gyoza(): Art {
  const skin = 'M4-98C50-76 56 66 4 98-50 70-52-70 4-98Z';
  const dumpling = [
    tender(
      at(20, 4, shape(skin, '#f8ebcb')),
      times(6, (pleat) => line(`M28 ${pleat * 22 - 52}l${22 - Math.abs(pleat - 2.5) * 4} -12`, '#d6bd8c', 3)),
    ),
    grilled(
      at(-6, 0, shape(skin, outward('#b85a16', ['#e0922a', 0.62], ['#f3cd7c', 0.85], '#f8e6ba'))),
      specks([-4, 0, 24, 66], 34, 4.5, '#7c340c66', '#f7cf7866'),
    ),
  ];
  return [
    at(100, -195, [
      plate(105, PORCELAIN),
      oval([0, 4, 72, 40], sphere('#8a4316', '#431a08')),
      specks([0, 4, 48, 24], 12, 6, '#f2661fcc'),
      line('M-48-8q16-18 44-20', '#ffffff70', 4),
    ]),
    at(-10, 40, [
      plate(345, CREAMWARE, 0.56),
      lettuce([-195, -55, 85, 58]),
      times(6, (index) => at(200 - index * 84, index * 9 - 30, dumpling, { turn: 14, scale: 1.16 })),
      parsley(150, 112),
    ]),
    steam(-90, -110),
  ];
}
