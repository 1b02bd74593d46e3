import { eelOnRice, ramen, seafoodBowl, sukiyaki, tempuraUdon } from './dishes/bowls';
import {
  birthdayCake,
  custardPudding,
  matchaAnmitsu,
  pancakes,
  shortcake,
  strawberryParfait,
} from './dishes/desserts';
import { beerAndEdamame, caffeLatte, creamSoda } from './dishes/drinks';
import { curryRice, friedPotatoes, kidsPlate, omeletteRice } from './dishes/plates';
import { friedPrawns, grilledSalmon, gyoza, hamburgSteak, karaage, tonkatsu } from './dishes/setMeals';
import { gingham, linen, polkaDots, served, wood } from './table';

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
  friedPotatoes: () => served(gingham('#fbd56a', '#eeb03a'), friedPotatoes()),
  kidsPlate: () => served(polkaDots('#ffe28c', '#f9bf4c'), kidsPlate()),
  beer: () => served(wood('#9c6238', '#54301a'), beerAndEdamame()),
  creamSoda: () => served(polkaDots('#ffc9a8', '#f5977a'), creamSoda()),
  caffeLatte: () => served(wood('#e0b584', '#b58048'), caffeLatte()),
  strawberryParfait: () => served(polkaDots('#a9dfd0', '#64b8a8'), strawberryParfait()),
  custardPudding: () => served(gingham('#f9c9a0', '#eea070'), custardPudding()),
  pancakes: () => served(gingham('#9ccbea', '#68a4d1'), pancakes()),
  shortcake: () => served(linen('#f9b4bc', '#e57f92'), shortcake()),
  matchaAnmitsu: () => served(linen('#eadfb8', '#c9b67c'), matchaAnmitsu()),
  birthdayCake: () => served(polkaDots('#f7a0b4', '#dd6488'), birthdayCake()),
} satisfies Record<string, () => string>;
