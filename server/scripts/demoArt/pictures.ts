import { banquet, lotteryDrum, shopFront, stampCard, strawberryFair, sunburst } from './banners';
import { eelOnRice, ramen, seafoodBowl, sukiyaki, tempuraUdon } from './dishes/bowls';
import {
  birthdayCake,
  custardPudding,
  matchaAnmitsu,
  pancakes,
  shortcake,
  parfaitAndBerries,
} from './dishes/desserts';
import { beerAndEdamame, caffeLatte, creamSoda } from './dishes/drinks';
import { curryRice, friedPotatoes, kidsPlate, omeletteRice } from './dishes/plates';
import { friedPrawns, grilledSalmon, gyoza, hamburgSteak, karaage, tonkatsu } from './dishes/setMeals';
import { gingham, linen, polkaDots, served, wood } from './table';
import {
  autumnWallpaper,
  cherryWallpaper,
  fireworksWallpaper,
  fujiWallpaper,
  snowWallpaper,
  sunlightWallpaper,
} from './wallpapers';

/** Every picture of the demo, as a function that draws its SVG. */
export const PICTURES = {
  karaage: () => served(wood('#ecc48a', '#c8914f'), karaage()),
  hamburgSteak: () => served(gingham('#ee8468', '#d1553c'), hamburgSteak()),
  tonkatsu: () => served(linen('#f6e3bd', '#dfbd84'), tonkatsu()),
  grilledSalmon: () => served(wood('#f3dcb2', '#d9b078'), grilledSalmon()),
  friedPrawns: () => served(wood('#b87a48', '#84502a'), friedPrawns()),
  gyoza: () => served(linen('#d9573f', '#a5301f'), gyoza()),
  ramen: () => served(wood('#8f5c38', '#57331c'), ramen()),
  tempuraUdon: () => served(linen('#f3d58c', '#dcaa50'), tempuraUdon()),
  seafoodBowl: () => served(linen('#5d8cb8', '#2c5180'), seafoodBowl()),
  eelOnRice: () => served(linen('#c9d494', '#93a85e'), eelOnRice()),
  sukiyaki: () => served(wood('#e5b270', '#b87838'), sukiyaki()),
  omeletteRice: () => served(gingham('#8fcb98', '#5aa86e'), omeletteRice()),
  curryRice: () => served(linen('#58a8a4', '#2f7a7c'), curryRice()),
  friedPotatoes: () => served(gingham('#7cb8dc', '#4a8cbc'), friedPotatoes()),
  kidsPlate: () => served(polkaDots('#ffe28c', '#f9bf4c'), kidsPlate()),
  beer: () => served(wood('#9c6238', '#54301a'), beerAndEdamame()),
  creamSoda: () => served(polkaDots('#ffc9a8', '#f5977a'), creamSoda()),
  caffeLatte: () => served(wood('#e0b584', '#b58048'), caffeLatte()),
  strawberryParfait: () => served(polkaDots('#a9dfd0', '#64b8a8'), parfaitAndBerries()),
  custardPudding: () => served(gingham('#f9c9a0', '#eea070'), custardPudding()),
  pancakes: () => served(gingham('#b9b0e6', '#9084cc'), pancakes()),
  shortcake: () => served(linen('#f9b4bc', '#e57f92'), shortcake()),
  matchaAnmitsu: () => served(linen('#eadfb8', '#c9b67c'), matchaAnmitsu()),
  birthdayCake: () => served(polkaDots('#f7a0b4', '#dd6488'), birthdayCake()),
  strawberryFair: () => served(sunburst('#ffe1e6', '#f58ba2'), strawberryFair()),
  banquet: () => served(wood('#b87a48', '#6d3f20'), banquet()),
  lotteryDrum: () => served(sunburst('#fff3b8', '#f9b838'), lotteryDrum()),
  stampCard: () => served(sunburst('#d4f0c4', '#53b175'), stampCard()),
  shopFront: () => served(sunburst('#f0faff', '#8fcdf0'), shopFront()),
  sunlightWallpaper,
  cherryWallpaper,
  fireworksWallpaper,
  autumnWallpaper,
  snowWallpaper,
  fujiWallpaper,
} satisfies Record<string, () => string>;
