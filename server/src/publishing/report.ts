import type { Topic } from '../catalog/versions';
import type { ImportResult } from './job';

const QUIET_MS = 1000;
/** Places come by the hundred thousand, and a list of them tells nobody anything. */
const MOST_PLACES_LISTED = 20;

/** Passes on one step a second, so a short import shows none. */
export function throttled(show: (step: string) => void): (step: string) => void {
  let shownAt = performance.now();
  return (step) => {
    if (performance.now() - shownAt < QUIET_MS) return;
    shownAt = performance.now();
    show(step);
  };
}

/** The counts. A dry run names the rows as well, and withdrawn ones are always named. */
export function summary(kind: Topic, result: ImportResult, dryRun: boolean): string {
  const { rows, added, changed, withdrawn } = result;
  // Namesakes among places count as one, so what is left of their rows is not a count of anything.
  const unchanged = kind === 'places' ? '' : `, ${rows - added.length - changed.length} unchanged`;
  const counts = `${added.length} added, ${changed.length} changed, ${withdrawn.length} withdrawn${unchanged}`;
  const named: Record<string, string[]> = dryRun
    ? { 'Would add': added, 'Would change': changed, 'Would withdraw': withdrawn }
    : { Withdrawn: withdrawn };
  const lists = Object.entries(named).flatMap(([label, ids]) => {
    const shown = kind === 'places' ? ids.slice(0, MOST_PLACES_LISTED) : ids;
    const more = ids.length > shown.length ? ` and ${ids.length - shown.length} more` : '';
    return ids.length > 0 ? [`${label}: ${shown.join(', ')}${more}`] : [];
  });
  return [...lists, dryRun ? `Dry run, nothing was saved. ${kind}: ${counts}` : `${kind}: ${counts}`].join(
    '\n',
  );
}
