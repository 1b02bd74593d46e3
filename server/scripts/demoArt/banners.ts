import { seafoodBowl, sukiyaki } from './dishes/bowls';
import { pancakes, shortcake, strawberryParfait } from './dishes/desserts';
import { beerMug } from './dishes/drinks';
import { leaf } from './garnish';
import { tender } from './materials';
import { grid, scatter } from './scatter';
import {
  around,
  at,
  box,
  dot,
  downward,
  line,
  outward,
  oval,
  ring,
  shape,
  sphere,
  times,
  type Art,
} from './svg';
import { shadow } from './tableware';

export function sunburst(light: string, dark: string): Art {
  return [
    box([0, 0, 800, 600], outward(light, dark)),
    at(400, 330, around(14, shape('M0 0 600-66V66Z', '#ffffff30'))),
    scatter([400, 300, 480, 360], 70, (random) =>
      box([-8, -4, 16, 8], random.pick(['#ffffff', '#ee5a4c', '#ffd84a', '#4fb0e0']), 2),
    ),
  ];
}

export function strawberryFair(): Art {
  return [
    at(-225, 55, pancakes(), { scale: 0.52 }),
    at(230, 55, shortcake(), { scale: 0.52 }),
    at(0, -15, strawberryParfait(), { scale: 0.86 }),
  ];
}

export function banquet(): Art {
  return [
    at(-290, -95, beerMug(), { scale: 0.48 }),
    at(265, -105, beerMug(), { scale: 0.48 }),
    at(-10, -25, sukiyaki(), { scale: 0.72 }),
    at(250, 135, seafoodBowl(), { scale: 0.42 }),
  ];
}

/** The octagonal drum of a shopping street's prize draw. */
export function lotteryDrum(): Art {
  const facet = (fill: string): Art => around(8, shape('M0 0-73-174H73Z', fill));
  return [
    shadow([0, 205, 270, 40]),
    box([-250, 172, 500, 40], downward('#dca562', '#a86a30'), 12),
    at(
      0,
      -35,
      [
        tender(facet('#d63424')),
        at(0, 0, facet(downward('#f7654a', '#dd3a28')), { scale: 0.86 }),
        around(8, dot(0, -160, 6, '#ffdf7a')),
      ],
      { turn: 12 },
    ),
    tender(line('M-92 172 0-35 92 172', '#e5b270', 26)),
    tender(line('M0-35 112-92h56', '#f3f0e8', 15), box([150, -110, 78, 36], '#54302a', 17)),
    dot(0, -35, 30, sphere('#fff3b0', '#e5a520')),
    dot(-185, 138, 80, outward('#fffbe0', '#fffbe000')),
    dot(-185, 138, 34, sphere('#fffbd0', '#fbc828', '#c98608')),
  ];
}

export function stampCard(): Art {
  const stamp = [
    dot(0, 0, 42, '#2e7d32'),
    ring([0, 0, 35, 35], '#ffffff', 2),
    at(-19, 19, leaf(54, '#ffffff', '#c9f08f'), { turn: -45 }),
  ];
  const card = [
    tender(box([-300, -180, 600, 350], '#fffdf6', 30)),
    box([-260, -146, 520, 44], '#53b175', 22),
    grid(5, 2, (column, row) =>
      at(
        column * 106 - 212,
        row * 112 - 22,
        row * 5 + column < 7 ? stamp : ring([0, 0, 40, 40], '#b9cdb4', 4, '9 8'),
        { turn: column * 9 - 20 },
      ),
    ),
  ];
  return at(0, -20, card, { turn: -6 });
}

export function shopFront(): Art {
  const lantern = [
    dot(0, 0, 70, outward('#ffe9a0a0', '#ffe9a000')),
    oval([0, 0, 27, 37], sphere('#ff9a5c', '#dd3422')),
    box([-13, -42, 26, 8], '#3a2018'),
    box([-13, 34, 26, 8], '#3a2018'),
  ];
  const tree = [
    line('M0 200V0', '#6b4438', 16),
    scatter([0, -20, 62, 100], 90, (random) => leaf(52, random.pick(['#9ad45c', '#62b548']))),
  ];
  return [
    box([-400, 195, 800, 80], downward('#dcc9a8', '#c4ac84')),
    at(-335, 0, tree),
    at(335, 0, tree),
    box([-265, -95, 530, 295], '#fbf0d8'),
    box([-265, 135, 530, 65], '#a86a38'),
    [-235, 125].map((x) => [
      box([x, 20, 110, 95], downward('#fff3b8', '#fbc968')),
      times(6, (bar) => line(`M${x + bar * 22} 20v95`, '#7a4824', 5)),
    ]),
    box([-95, -50, 190, 250], downward('#fff3b8', '#f7b858')),
    line('M-95 200V-50H95V200M0 0v200M-95 140H95', '#7a4824', 9),
    times(3, (panel) => tender(box([panel * 72 - 107, -58, 70, 128], '#2e7d32', 3))),
    dot(0, 5, 28, '#ffffff'),
    at(-14, 19, leaf(40), { turn: -45 }),
    tender(
      shape('M-225-205H225Q260-110 315-82v18H-315v-18Q-260-110-225-205Z', downward('#5c6878', '#37404e')),
    ),
    times(17, (tile) => line(`M${(tile - 8) * 26} -198L${(tile - 8) * 35} -76`, '#ffffff26', 4)),
    box([-240, -218, 480, 22], '#2c3440', 10),
    at(-180, -22, lantern),
    at(180, -22, lantern),
  ];
}
