import { account } from './account';
import { banquet } from './banquet';
import { common } from './common';
import { coupons } from './coupons';
import { lottery } from './lottery';
import { more } from './more';
import { news } from './news';
import { stamps } from './stamps';
import { stores } from './stores';

export const ja = { account, banquet, common, coupons, lottery, more, news, stamps, stores };
