import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { stampsForBill } from '../earning';
import { isMemberId, withCheckDigit } from '../memberId';
import { nextStage, stageLevel, stagesReached } from '../stages';

const stagesAt = (thresholds: number[]) =>
  thresholds.map((stampsRequired, index) => ({
    level: index + 1,
    stampsRequired,
    benefitTitle: `Stage ${index + 1}`,
    couponId: `stage-${index + 1}`,
  }));

describe('stamps for a bill', () => {
  it.each([
    [0, 1],
    [999, 1],
    [1000, 2],
    [3200, 4],
  ])('gives a bill of %i yen %i', (billYen, stamps) => {
    const { visit, bonus } = stampsForBill(billYen, 1000);
    expect(visit + bonus).toBe(stamps);
  });

  it('gives a bonus stamp for each full step and no more', () => {
    fc.assert(
      fc.property(fc.nat(10_000_000), fc.integer({ min: 1, max: 50_000 }), (billYen, step) => {
        const left = billYen - stampsForBill(billYen, step).bonus * step;
        return left >= 0 && left < step;
      }),
    );
  });
});

describe('stages', () => {
  it.each([
    [0, 0, 5],
    [4, 0, 1],
    [5, 1, 5],
    [19, 2, 1],
    [20, 3, undefined],
  ])('puts %i stamps at level %i with %s to go', (total, level, stampsToGo) => {
    const stages = stagesAt([5, 10, 20]);
    expect(stageLevel(stages, total)).toBe(level);
    expect(nextStage(stages, total)?.stampsToGo).toBe(stampsToGo);
  });

  it('has no level and nothing ahead without stages', () => {
    expect([stageLevel([], 9), nextStage([], 9)]).toEqual([0, null]);
  });

  it('reaches one more stage with exactly the stamps to go, in any order of stages', () => {
    const thresholds = fc.uniqueArray(fc.integer({ min: 1, max: 100 }));
    fc.assert(
      fc.property(thresholds.map(stagesAt), fc.nat(100), (stages, total) => {
        const reached = stagesReached(stages, total).length;
        const next = nextStage(stages, total);
        expect(next === null).toBe(reached === stages.length);
        if (!next) return;
        expect(stagesReached(stages, total + next.stampsToGo - 1)).toHaveLength(reached);
        expect(stagesReached(stages, total + next.stampsToGo)).toHaveLength(reached + 1);
      }),
    );
  });
});

describe('member ids', () => {
  it('uses the Luhn check digit', () => {
    expect(withCheckDigit('7992739871')).toBe('79927398713');
  });

  it.each(['', '79927398713', '0000000000000', '00000000000a'])('refuses "%s"', (text) => {
    expect(isMemberId(text)).toBe(false);
  });

  it('catches any one mistyped digit', () => {
    const ids = fc.stringMatching(/^\d{11}$/).map(withCheckDigit);
    fc.assert(
      fc.property(ids, fc.nat(11), fc.integer({ min: 1, max: 9 }), (id, at, shift) => {
        const mistyped = id.slice(0, at) + ((Number(id[at]) + shift) % 10) + id.slice(at + 1);
        return isMemberId(id) && !isMemberId(mistyped);
      }),
    );
  });
});
