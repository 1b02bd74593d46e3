import { expect, it } from 'vitest';
import { pickLanguage } from '../language';

it.each([
  [['en-GB', 'ja'], 'en'],
  [['fr-FR', ' en;q=0.8'], 'en'],
  [['zh-Hant'], 'ja'],
  [[], 'ja'],
])('picks from %j', (tags, language) => {
  expect(pickLanguage(tags)).toBe(language);
});
