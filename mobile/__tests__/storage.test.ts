import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const STORES = join(__dirname, '../stores');
const source = (file) => readFileSync(join(STORES, file), 'utf8');

test('the launch loads every store that is kept on the phone', () => {
  const kept = readdirSync(STORES).filter(
    (file) => file.endsWith('.ts') && /= persistedStore\b/.test(source(file)),
  );
  const loaded = [...source('everyStore.ts').matchAll(/import '\.\/(\w+)'/g)].map(([, name]) => `${name}.ts`);
  expect(kept).toContain('shownStore.ts');
  expect(loaded.sort()).toEqual(kept.sort());
});
