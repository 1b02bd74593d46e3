import { wholeNumber } from '../cells/numbers';
import { readId, readLine } from '../cells/text';
import { required } from '../columns';
import { unknownCoupon } from './coupons';
import { listPublisher } from './listKind';

export const stages = listPublisher({
  kind: 'stages',
  columns: {
    level: required(wholeNumber(1, 1000), 'ステージ レベル 段階 stage'),
    stampsRequired: required(wholeNumber(1, 1_000_000, /個$/), '必要スタンプ数 スタンプ数 必要数 stamps'),
    benefitTitle: required(readLine, '特典名 特典 特典内容 benefit'),
    couponId: required(readId, 'クーポンID 特典クーポン 特典クーポンID'),
  },
  key: 'level',
  published: (catalog) => catalog.stages,
  checkRow: ({ couponId }, refuse, { catalog }) => {
    if (couponId && !catalog.coupons.has(couponId)) refuse('couponId', unknownCoupon(couponId));
  },
  checkFile: (file, left, { options }) => {
    const ladder = [
      ...file.rows.flatMap((row) => {
        const { level, stampsRequired } = row.values;
        return level && stampsRequired ? [{ level, stampsRequired, row }] : [];
      }),
      ...(options.replace ? [] : left.map((stage) => ({ ...stage, row: undefined }))),
    ].sort((a, b) => a.level - b.level);
    ladder.forEach((upper, index) => {
      const lower = ladder[index - 1];
      const row = upper.row ?? lower?.row;
      if (!row || !lower || lower.level === upper.level || lower.stampsRequired < upper.stampsRequired)
        return;
      file.refuser(row)(
        'stampsRequired',
        `level ${upper.level} (${upper.stampsRequired}) must need more stamps than level ${lower.level} (${lower.stampsRequired})`,
      );
    });
  },
  build: (values) => values,
  write: (stage) => stage,
});
