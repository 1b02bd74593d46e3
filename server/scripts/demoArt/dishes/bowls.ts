import { leaf, misoSoup, rice, scallions, sesame } from '../garnish';
import { battered, crumbed, glazed, grilled, shine, tender } from '../materials';
import { blob, scatter, specks } from '../scatter';
import {
  across,
  around,
  at,
  blurred,
  box,
  dot,
  downward,
  inside,
  line,
  outward,
  oval,
  ring,
  shape,
  sphere,
  times,
  type Art,
  type Oval,
} from '../svg';
import { steam } from '../table';
import {
  bowl,
  broth,
  CHARCOAL,
  chopsticks,
  INDIGO,
  LACQUER,
  shadow,
  VERMILION,
  type Glaze,
} from '../tableware';
import { friedPrawn } from './setMeals';

function bigBowl(glaze: Glaze, contents: Art): Art {
  return at(0, -48, bowl(300, glaze, contents, 0.92));
}

function noodles(area: Oval, count: number, width: number, colour: string): Art {
  return scatter(
    area,
    count,
    (random) => {
      const strand = `M-62 0q20 ${random.between(-26, -8)} 42-6t40 0 42 8`;
      return [
        line(strand, '#8a4f1477', width + 3),
        line(strand, colour, width),
        at(0, -width / 5, line(strand, '#ffffff70', width / 4)),
      ];
    },
    24,
  );
}

function soupWithOil(light: string, dark: string): Art {
  return [
    broth(300, light, dark),
    scatter([0, 24, 250, 135], 90, (random) => oval([0, 0, random.between(4, 11), 4], '#ffe9a055'), 5),
  ];
}

export function ramen(): Art {
  const pork = grilled(
    dot(0, 0, 76, '#9a4e22'),
    dot(0, -2, 67, outward('#e9b498', '#dca27c')),
    line('M4 0c-22 14-36-22-6-32s56 26 26 54-78 6-76-32', '#fbe8cd', 8),
  );
  const egg = [
    tender(oval([0, 0, 56, 42], outward(['#fffaf0', 0.75], '#e7bf84'))),
    oval([4, 0, 29, 25], outward('#f5760a', ['#ffa51c', 0.7], '#ffcf55')),
    oval([-4, -8, 9, 4], '#ffffff90'),
  ];
  const nori = crumbed(box([-48, -70, 96, 140], downward('#2d4028', '#16241a'), 3));
  const fishCake = tender(
    around(12, dot(31, 0, 10, '#fff')),
    dot(0, 0, 34, '#fff'),
    line('M0 0c8-8 16 6 4 12s-26-10-14-24 36-4 32 16', '#f2608c', 6),
  );
  return [
    bigBowl(VERMILION, [
      soupWithOil('#d08a30', '#96501a'),
      at(105, -125, nori, { turn: 10 }),
      at(170, -95, nori, { turn: 24 }),
      noodles([0, 30, 195, 115], 100, 7.5, '#fbd96e'),
      times(4, (shoot) =>
        tender(at(shoot * 24 - 50, shoot * 3 - 72, box([-12, -44, 24, 88], '#d9a252', 5), { turn: 22 })),
      ),
      at(-150, -22, pork, { flatten: 0.74 }),
      at(-135, 48, pork, { flatten: 0.74, turn: 50 }),
      at(168, 12, egg, { turn: -22 }),
      at(118, 82, egg, { turn: -10 }),
      at(-15, 105, fishCake, { flatten: 0.78 }),
      scallions([15, 5, 58, 36], 46),
    ]),
    steam(-30, -150),
  ];
}

export function tempuraUdon(): Art {
  const fishCake = tender(
    shape('M-52 22a52 56 0 0 1 104 0Z', '#f56f97'),
    shape('M-43 22a43 46 0 0 1 86 0Z', '#fffdf8'),
  );
  return [
    bigBowl(INDIGO, [
      soupWithOil('#dfa64c', '#b1722a'),
      noodles([0, 28, 195, 118], 70, 16, '#fff6df'),
      scatter([-175, -15, 40, 34], 7, (random) =>
        glazed(shape(blob([0, 0, random.whole(28, 36), 18], 0.3), '#2f5a26')),
      ),
      at(-140, 62, fishCake, { turn: -16 }),
      at(-92, 92, fishCake, { turn: -4 }),
      friedPrawn(15, -58, -20, battered, '#f6c95e'),
      friedPrawn(72, 16, -20, battered, '#f6c95e'),
      scallions([62, 105, 62, 28], 40),
      specks([55, 100, 50, 24], 30, 2, '#dd3a14'),
    ]),
    steam(-90, -140),
  ];
}

function sashimi(light: string, dark: string, marbling: string): Art {
  const cut = 'M-34-70Q4-84 40-66L34 68Q0 82-40 64Z';
  return glazed(
    shape(cut, sphere(light, dark)),
    inside(
      shape(cut, '#000'),
      times(8, (stripe) => line(`M-44 ${stripe * 21 - 92}q50 6 88 42`, marbling, 3.5)),
    ),
  );
}

export function seafoodBowl(): Art {
  const salmon = sashimi('#ffa05c', '#fa7530', '#ffe6cccc');
  const tuna = sashimi('#ee4452', '#c21c33', '#ff9aa050');
  const roe = [
    dot(0, 0, 12, sphere('#ffa53c', '#f4560f', '#cf2f08')),
    dot(2, 2, 4, '#d42a06'),
    dot(-4, -5, 3, '#ffffffd8'),
  ];
  return bigBowl(LACQUER, [
    rice([0, 15, 265, 152]),
    tender([-150, -105].map((turn) => at(-10, -40, leaf(165), { turn }))),
    times(3, (slice) =>
      tender(
        at(30 + slice * 48, slice * 14 - 105, box([-24, -44, 48, 88], downward('#ffe36e', '#f9c62e'), 9), {
          turn: 20,
        }),
      ),
    ),
    times(4, (slice) =>
      at(-75 - slice * 38 + slice * slice * 2, slice * 42 - 62, salmon, { turn: -32 - slice * 22 }),
    ),
    times(4, (slice) =>
      at(118 + slice * 36 - slice * slice * 8, slice * 38 - 32, tuna, { turn: 48 + slice * 20 }),
    ),
    times(3, (slice) =>
      tender(
        at(
          slice * 42 - 48,
          118,
          [
            dot(0, 0, 36, '#3d8a2c'),
            dot(0, 0, 32, outward('#f3f8cf', '#c9e58c')),
            around(7, oval([13, 0, 5, 2], '#ffffffc0')),
          ],
          { flatten: 0.85 },
        ),
      ),
    ),
    tender(oval([5, 15, 78, 54], '#d9480f')),
    scatter([5, 8, 76, 52], 62, () => roe, 10),
    crumbed(shape(blob([0, -58, 28, 24]), '#a9d05a')),
    sesame([-150, 10, 50, 70], 16),
  ]);
}

export function eelOnRice(): Art {
  const outline =
    'M-226-40C-150-68 60-58 214-56 236-20 232 24 218 50 90 64-110 66-216 52-234 24-236-14-226-40Z';
  const fillet = [
    grilled(
      shape(outline, downward('#8f3810', ['#d47a24', 0.3], ['#bd5f1a', 0.7], '#80300c')),
      inside(shape(outline, '#000'), [
        blurred(
          5,
          scatter([0, 0, 235, 48], 30, (random) =>
            oval([0, 0, random.between(9, 22), 9], random.pick(['#40140599', '#f5b04c99'])),
          ),
        ),
        times(22, (rib) => line(`M${rib * 21 - 226} -56q4 34 18 56-14 22-18 56`, '#5f200640', 2.5)),
        line('M-230 4q110-12 230-2t230-4', '#5a1f0755', 4),
      ]),
    ),
    shine('M-190-30q40-12 84-10M-70-38h26M60-36q50-2 96 2M-150 24h44M20 24q36 2 70-2'),
  ];
  return [
    misoSoup(110, -228),
    at(
      -20,
      0,
      [
        shadow([14, 90, 320, 140]),
        box([-282, -110, 564, 315], downward(LACQUER.light, LACQUER.dark), 34),
        line('M-262 168q6 12 24 12h476q18 0 24-12', LACQUER.trim, 3),
        box([-282, -165, 564, 305], downward('#e0452b', '#b52617'), 34),
        box([-266, -151, 532, 277], '#6d150c', 24),
        inside(box([-264, -140, 528, 265], '#000', 24), [
          rice([0, 0, 320, 175]),
          oval([0, 0, 290, 150], outward(['#a8541acc', 0.6], '#c27a2c10')),
        ]),
        at(-4, -66, fillet, { turn: -2 }),
        at(6, 42, fillet, { turn: -2 }),
        tender(
          at(
            -25,
            5,
            [
              line('M0 0h92', '#4c9e2f', 3),
              times(5, (pair) => [-55, 55].map((turn) => at(14 + pair * 18, 0, leaf(28), { turn }))),
            ],
            { turn: -32 },
          ),
        ),
      ],
      { turn: -4 },
    ),
    chopsticks(30, 232),
  ];
}

export function sukiyaki(): Art {
  const tofu = tender(
    box([-42, -26, 84, 70], '#e8cfa0', 7),
    box([-42, -34, 84, 56], '#fff7e2', 7),
    times(3, (mark) => line(`M${mark * 24 - 30} -24l12 36`, '#b9762f99', 7)),
  );
  const shiitake = glazed(
    oval([0, 0, 48, 40], sphere('#94562c', '#54290f')),
    around(3, shape('M-28 0Q0-9 28 0 0 9-28 0Z', '#f9e8c6')),
  );
  const leek = tender(
    box([-44, -16, 88, 32], downward('#ffffff', '#dfe9a8'), 12),
    oval([38, 0, 9, 15], '#a9cf5e'),
  );
  const carrot = tender(around(5, dot(17, 0, 15, '#fb7e22')), dot(0, 0, 12, '#ffa851'));
  return [
    [-312, 312].map((x) => ring([x, -30, 42, 40], CHARCOAL.dark, 16)),
    bigBowl(CHARCOAL, [
      soupWithOil('#9c5420', '#5f2b0e'),
      scatter([20, -88, 95, 26], 26, (random) => at(0, 0, leaf(random.between(55, 80)), { turn: -90 }), 70),
      noodles([150, -45, 36, 36], 22, 5, '#f3dfb8'),
      at(-135, -62, tofu, { turn: -14 }),
      at(-195, 5, tofu, { turn: -22 }),
      times(4, (piece) => at(205 - piece * 22, 20 + piece * 28, leek, { turn: 20 })),
      times(6, (slice) =>
        at(
          78 - slice * 27,
          slice * 19 - 22,
          grilled(
            shape(
              blob([0, 0, 48, 84 + slice], 0.13, 26),
              across('#e9c08c', ['#c47c48', 0.25], ['#b5643c', 0.6], '#84421e'),
            ),
            scatter([0, 0, 28, 62 + slice], 14, () => line('M0-12q6 12 0 24', '#f9dcb488', 2), 35),
          ),
          { turn: -52 },
        ),
      ),
      at(-150, 85, shiitake),
      at(-78, 122, shiitake, { turn: 20 }),
      at(30, 128, carrot, { flatten: 0.8 }),
      at(-62, -62, carrot, { flatten: 0.8 }),
    ]),
    steam(0, -150),
  ];
}
