// Writes what the browser map draws: npx tsx server/scripts/map/atlas.ts
import { writeFileSync } from 'node:fs';
import { coastlines } from './coastlines';
import { placeLabels, stationLabels } from './labels';
import { stepsOf } from './steps';
import { tracks } from './tracks';

const OUTPUT = new URL('../../../mobile/components/map/browser/atlas.generated.json', import.meta.url);

const atlas = {
  coastlines: coastlines().map(stepsOf),
  tracks: tracks().map(stepsOf),
  places: placeLabels(),
  stations: stationLabels(),
};
writeFileSync(OUTPUT, `${JSON.stringify(atlas)}\n`);
