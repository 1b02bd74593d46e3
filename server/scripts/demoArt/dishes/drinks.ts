import { airy, fluffy, glazed, tender } from '../materials';
import { blob, scatter, specks } from '../scatter';
import {
  across,
  at,
  box,
  dot,
  downward,
  line,
  outward,
  oval,
  ring,
  shape,
  times,
  type Art,
  type Oval,
} from '../svg';
import { cherry, iceCream } from '../sweets';
import { steam } from '../table';
import { CHARCOAL, CREAMWARE, glass, plate, shadow, spoon, stem } from '../tableware';

function bubbles(area: Oval, count: number): Art {
  return scatter(area, count, (random) => {
    const radius = random.between(1.5, 5);
    return [dot(0, 0, radius, '#ffffff50'), ring([0, 0, radius, radius], '#ffffffa0', 1)];
  });
}

export function beerMug(): Art {
  const handle = 'M112-105h42q52 0 52 56v92q0 58-56 62h-40';
  return [
    shadow([30, 195, 150, 42]),
    line(handle, '#ffffff70', 36),
    line(handle, '#ffd98a38', 24),
    at(4, -9, line(handle, '#ffffffc0', 5)),
    glass('M-122-185H122L116 186C100 226-100 226-116 186Z', [
      shape(
        'M-114-150H114L108 166C90 200-90 200-108 166Z',
        across('#e88f0a', '#ffd23c', '#fdb81a', '#dd8206'),
      ),
      box([-114, -150, 228, 340], downward('#c9660555', '#ffe98a00', '#fff2a055')),
      times(4, (flute) =>
        box([flute * 52 - 97, -55, 38, 215], across('#ffffff55', '#ffffff08', '#b8620430'), 19),
      ),
      bubbles([0, 30, 105, 150], 110),
      shape('M-122-190H122V-112C80-86-80-86-122-112Z', across('#f8ecd0', '#ffffff', '#f0dfba')),
    ]),
    airy(shape(blob([0, -192, 128, 48], 0.09, 20), '#fffdf6'), line('M-98-180q-10 40-4 72', '#fffdf6', 34)),
  ];
}

export function beerAndEdamame(): Art {
  const pod = glazed(
    shape(
      'M-66 4C-52-22-34-20-22-13-10-24 10-24 22-13 36-22 56-18 68-4 54 18 36 22 22 14 10 23-10 23-22 14-36 23-54 20-66 4Z',
      downward('#a5d655', '#5ba52e'),
    ),
  );
  return [
    at(-105, 5, beerMug()),
    at(195, 150, [
      plate(170, CHARCOAL),
      scatter([0, -10, 82, 46], 12, () => pod, 45),
      specks([0, -10, 100, 50], 40, 1.6, '#ffffff'),
    ]),
  ];
}

export function creamSoda(): Art {
  return [
    at(0, 195, plate(170, CREAMWARE, 0.3)),
    at(0, 190, stem(70)),
    line('M40-60 112-268l58-16', '#ffffff', 15),
    times(5, (band) =>
      at(72 + band * 8.6, -152 - band * 25, box([-7.5, -6, 15, 12], '#ee4458'), { turn: 19 }),
    ),
    glass('M-128-140H128C134-20 112 128 0 132-112 128-134-20-128-140Z', [
      box([-135, -118, 270, 260], downward('#b8f0a8', ['#3ccb5c', 0.22], '#0c9c48')),
      scatter([0, -25, 72, 62], 6, () => [
        box([-32, -32, 64, 64], '#e8ffe84c', 12),
        line('M-24 14v-36h36', '#ffffff90', 3),
      ]),
      bubbles([0, 10, 112, 115], 120),
    ]),
    oval([0, -138, 128, 28], '#dcf8cf'),
    ring([0, -140, 128, 28], '#ffffff', 4),
    iceCream(-12, -188, 80, '#fffdf0', '#fbe9b8'),
    cherry(78, -158),
  ];
}

export function caffeLatte(): Art {
  const heart = 'M0 62C-110 0-74-84 0-38 74-84 110 0 0 62Z';
  const biscuit = fluffy(
    oval([0, 0, 56, 40], outward('#f5cf86', '#dc9f4c')),
    specks([0, -2, 40, 26], 9, 6, '#54290f'),
  );
  return [
    at(0, 85, plate(300, CREAMWARE, 0.52)),
    shadow([18, 120, 140, 60]),
    tender(line('M170-50c110-30 110 96-24 116', '#fffaf0', 28)),
    shape(
      'M-190-80C-190 70-110 160 0 160S190 70 190-80Z',
      across('#2e7d32', ['#6cc48a', 0.28], ['#3f9a55', 0.65], '#1f5f27'),
    ),
    oval([0, -80, 190, 112], '#fffaf0'),
    oval([0, -78, 176, 100], '#e4d3b6'),
    oval([0, -70, 168, 91], outward('#dba564', ['#c4823c', 0.7], '#84451a')),
    at(
      0,
      -68,
      [
        shape(heart, '#fff8e8'),
        [0.72, 0.44].map((scale) => at(0, -6, line(heart, '#d49c58', 5 / scale), { scale })),
      ],
      { scale: 1.45, flatten: 0.66 },
    ),
    at(-215, 130, biscuit),
    at(-150, 178, biscuit),
    at(0, 0, spoon(220, 215, -26), { scale: 0.8 }),
    steam(0, -150),
  ];
}
