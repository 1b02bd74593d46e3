import { mint } from '../garnish';
import { airy, fluffy, glazed, shine, tender } from '../materials';
import { blob, scatter, specks } from '../scatter';
import { across, at, box, dot, downward, line, outward, oval, shape, sphere, times, type Art } from '../svg';
import { blueberry, cherry, iceCream, strawberry, strawberryHalf, whippedCream } from '../sweets';
import {
  bowl,
  CELADON,
  CREAMWARE,
  glass,
  LACQUER,
  plate,
  PORCELAIN,
  shadow,
  spoon,
  stem,
} from '../tableware';

export function strawberryParfait(): Art {
  const layer = (top: number, fill: string): string =>
    shape(`M-150 ${top}q75 26 150 14t150-14V200H-150Z`, fill);
  return [
    at(0, 222, stem(60)),
    glass('M-142-85H142C128 20 74 168 0 172-74 168-128 20-142-85Z', [
      layer(-100, '#fff7e8'),
      times(5, (slice) => strawberryHalf(slice * 56 - 112, -30 - Math.abs(slice - 2) * 5, 180)),
      layer(2, '#f9a9b8'),
      layer(36, '#dfa044'),
      scatter([0, 66, 105, 16], 50, (random) =>
        oval([0, 0, 11, 6], random.pick(['#f7c963', '#c9822c', '#fbdc8c'])),
      ),
      layer(74, '#fff7e8'),
      layer(104, downward('#ee3045', '#b30f2a')),
    ]),
    oval([0, -86, 142, 30], '#fffaf0'),
    tender(
      at(
        78,
        -195,
        [
          box([-12, -85, 24, 170], '#eec37c', 6),
          times(6, (band) => line(`M-10 ${band * 26 - 66}l20-10`, '#7a3f18', 5)),
        ],
        { turn: 24 },
      ),
    ),
    iceCream(-52, -148, 62, '#ffd0d8', '#f78fa6'),
    whippedCream(30, -118, 1.25),
    strawberry(22, -258, 6, 0.85),
    mint(-22, -212),
    strawberry(-112, -104, -30),
    strawberry(112, -104, 30),
    strawberry(-42, -88, -10),
    strawberry(40, -86, 10),
  ];
}

export function custardPudding(): Art {
  return [
    at(0, 75, plate(325, CELADON, 0.5)),
    glazed(shape(blob([0, 98, 208, 84], 0.06, 14), outward('#8f3c0c', '#c9741c'))),
    shape(
      'M-112-105-158 78C-140 162 140 162 158 78L112-105Z',
      across('#f7c94e', ['#ffeb9c', 0.28], ['#fbd562', 0.65], '#e5a630'),
    ),
    glazed(
      shape(
        'M-114-105C-104-170 104-170 114-105L124-66C120-44 102-56 98-30S72-10 70-38 36-40 28-22 22 34 2 32-12-8-24-28-56-42-66-26-92-16-94-46-126-48-124-68Z',
        sphere('#c4681a', '#8a3609', '#6d2606'),
      ),
    ),
    shine('M-96-92q24 20 60 26M-2-30l6 40'),
    shine('M-138 150q40 20 90 24'),
    whippedCream(0, -112, 0.9),
    cherry(6, -208),
    whippedCream(-215, 112, 0.85),
    mint(-212, 50),
    strawberry(212, 100, 20),
    blueberry(168, 158),
    blueberry(-150, 160),
  ];
}

export function parfaitAndBerries(): Art {
  return [
    strawberryParfait(),
    strawberry(-235, 165, -25, 1.25),
    strawberry(-172, 205, -75, 1.1),
    strawberry(232, 170, 30, 1.2),
    strawberryHalf(172, 212, 50, 1.25),
  ];
}

export function pancakes(): Art {
  const cake = (x: number, y: number): Art => [
    fluffy(
      shape(
        `M${x - 195} ${y}v26C${x - 190} ${y + 150} ${x + 190} ${y + 150} ${x + 195} ${y + 26}v-26Z`,
        across('#fbdf98', '#fff0bd', '#f3cd7c'),
      ),
    ),
    oval([x, y, 196, 88], outward('#c9752a', ['#dd9238', 0.7], ['#eeb85c', 0.92], '#fbdf98')),
  ];
  return [
    at(0, 70, plate(340, PORCELAIN, 0.52)),
    glazed(shape(blob([25, 158, 150, 48], 0.14), '#d07d1a')),
    cake(-10, 35),
    cake(-2, -25),
    cake(-12, -85),
    glazed(
      shape(
        'M-120-100C-100-156 90-156 112-98 124-60 92-44 90-10S96 70 78 72 64 10 50-4 34 60 34 120 4 160 2 120 4 10-16-8-44 36-62 30-60-26-84-42-132-66-120-100Z',
        downward('#c96a10', '#e89a20'),
      ),
    ),
    tender(
      shape('M-58-122-4-146 48-124v26L-6-72-58-96Z', '#f8d964'),
      shape('M-58-122-4-146 48-124-6-99Z', '#fff3ac'),
    ),
    shine('M-102-96q-2 24 26 34M12 10l4 100M72-20l4 60'),
    whippedCream(232, 105, 0.95),
    mint(236, 30),
    strawberry(-238, 98, -20),
    strawberryHalf(-178, 158, -40, 1.15),
    blueberry(-118, 186),
    blueberry(192, 158),
    blueberry(222, 142),
  ];
}

export function shortcake(): Art {
  const band = (top: number, height: number, fill: string): string =>
    shape(`M-205 ${top + 45}l385-45v${height}l-385 45Z`, fill);
  return [
    at(0, 85, plate(330, CREAMWARE, 0.5)),
    shadow([15, 130, 205, 48]),
    tender(shape('M170-62Q214-96 190-140L214-100V70L178 122Z', '#fff6e4')),
    band(-62, 184, '#fffaf0'),
    airy(band(-38, 48, '#fde08c')),
    band(10, 60, '#fffaf0'),
    times(6, (slice) => strawberryHalf(slice * 62 - 168, 82 - slice * 7.3, 83, 0.82)),
    airy(band(70, 52, '#fad77c')),
    tender(shape('M-208-18 70-172C150-172 220-130 214-98L182-46-206 0Z', sphere('#ffffff', '#fff6e6'))),
    whippedCream(85, -142, 0.62),
    whippedCream(162, -102, 0.66),
    whippedCream(48, -80, 0.85),
    strawberry(48, -158, 4, 1.3),
    mint(-10, -88),
    blueberry(225, 150),
    blueberry(192, 172),
  ];
}

export function birthdayCake(): Art {
  const candle = (x: number, y: number, colour: string): Art =>
    at(x, y, [
      dot(0, -128, 46, outward('#fff2a8b0', '#fff2a800')),
      box([-8, -100, 16, 100], across(colour, '#ffffff', colour), 4),
      shape('M0-152C18-124 14-104 0-104S-18-124 0-152Z', downward('#ff8a1c', '#ffe566')),
    ]);
  const topping = (index: number, isFront: boolean): Art => {
    const angle = ((index + 0.5) / 7) * Math.PI;
    const [x, y] = [Math.cos(angle) * 182, Math.sin(angle) * (isFront ? 72 : -72) - 52];
    return index % 2 === 0 ? strawberry(x, y - 16, 0, 0.92) : whippedCream(x, y + 8, 0.62);
  };
  const backToFront = [3, 2, 4, 1, 5, 0, 6];
  return [
    at(0, 105, plate(325, PORCELAIN, 0.44)),
    shadow([10, 118, 232, 92]),
    shape(
      'M-228-50V105a228 98 0 0 0 456 0V-50Z',
      across('#f6e4c8', ['#ffffff', 0.3], ['#fff6e6', 0.7], '#e9d0aa'),
    ),
    line('M-222 62a228 98 0 0 0 444 0', '#f58ba2', 16),
    times(19, (pearl) =>
      dot(
        Math.cos((pearl * Math.PI) / 18) * 224,
        108 + Math.sin((pearl * Math.PI) / 18) * 94,
        17,
        sphere(['#ffffff', 0.4], '#ead3ae'),
      ),
    ),
    oval([0, -50, 228, 98], sphere('#ffffff', '#fff3de')),
    backToFront.map((index) => topping(index, false)),
    specks([0, -45, 110, 36], 40, 3.5, '#f58ba2', '#7cc8ee', '#fbd04a', '#7ccb82'),
    candle(-62, -48, '#f2608c'),
    candle(0, -66, '#4fb0e0'),
    candle(62, -48, '#f5b820'),
    backToFront.toReversed().map((index) => topping(index, true)),
  ];
}

export function matchaAnmitsu(): Art {
  const dumpling = (x: number, y: number): Art => glazed(oval([x, y, 42, 36], sphere('#ffffff', '#f6eedd')));
  const mandarin = glazed(
    shape('M-50 10C-44-44 44-44 50 10 20 24-20 24-50 10Z', downward('#ff9412', '#ffb83c')),
    line('M0 12-28-14M0 12V-24M0 12 28-14', '#ffd98a90', 2),
  );
  return [
    at(
      0,
      -30,
      bowl(
        275,
        LACQUER,
        [
          oval([0, 22, 245, 138], '#5f2b0e'),
          scatter(
            [0, 25, 205, 108],
            44,
            (random) => [
              box(
                [-26, -22, 52, 50],
                random.pick(['#f8eddcd8', '#f3e2c8d8', '#f8eddcd8', '#f9b4c0e0', '#b5dc8ce0']),
                8,
              ),
              line('M-18 8v-22h30', '#ffffffc0', 3),
            ],
            40,
          ),
          iceCream(-62, -72, 98, '#a6cc5c', '#6c9f34'),
          specks([-70, -105, 55, 34], 70, 1.6, '#3f6f1c'),
          tender(shape(blob([112, -25, 82, 62]), '#54202a')),
          scatter(
            [112, -30, 70, 50],
            58,
            () => [oval([0, 0, 14, 10], sphere('#a04a52', '#5c1f2a')), oval([-4, -4, 4, 2], '#ffffff80')],
            50,
          ),
          at(-172, 38, mandarin, { turn: 30 }),
          at(-135, 78, mandarin, { turn: 20 }),
          dumpling(-30, 62),
          dumpling(122, 72),
          dumpling(45, 95),
          cherry(38, 8),
        ],
        0.9,
      ),
    ),
    spoon(235, 215, -20),
  ];
}
