import type { Stage } from '../contract/catalog';

export interface NextStage {
  stage: Stage;
  stampsToGo: number;
}

/** Every stage that `total` stamps have reached, in the order given. */
export function stagesReached(stages: readonly Stage[], total: number): Stage[] {
  return stages.filter((stage) => stage.stampsRequired <= total);
}

/** The highest level reached, or 0. */
export function stageLevel(stages: readonly Stage[], total: number): number {
  return Math.max(0, ...stagesReached(stages, total).map((stage) => stage.level));
}

/** The nearest stage still ahead, or null when all are reached. */
export function nextStage(stages: readonly Stage[], total: number): NextStage | null {
  const [stage] = stages
    .filter(({ stampsRequired }) => stampsRequired > total)
    .sort((a, b) => a.stampsRequired - b.stampsRequired);
  return stage ? { stage, stampsToGo: stage.stampsRequired - total } : null;
}
