import { addressOf, isArea } from '../entry';
import type { Gazetteer } from '../gazetteer';
import { lookUpPostalCode } from '../postalData';
import { bestCandidates } from './candidates';
import { findMentions, type Mention } from './mentions';
import { parseQuery, type Query } from './query';

/** Whole names go first. The last word is taken as half typed only if that explains what they cannot. */
function matchNames(gazetteer: Gazetteer, query: Query): Mention[] {
  const whole = bestCandidates(query, findMentions(gazetteer, query, false));
  const completed = whole.some(({ complete }) => complete)
    ? []
    : bestCandidates(query, findMentions(gazetteer, query, true)).filter(({ complete }) => complete);
  return (completed.length > 0 ? completed : whole).map(({ mention }) => mention);
}

function matchPostalCode(gazetteer: Gazetteer, postalCode: string): Mention[] {
  return lookUpPostalCode(postalCode).flatMap(({ areaCode, name }) => {
    const area = gazetteer.areas.withCode(areaCode);
    const found = area ? matchNames(gazetteer, parseQuery(addressOf(area) + name)) : [];
    return found.filter(({ entry }) => entry.kind !== 'station');
  });
}

/** The entries that fit what was typed equally well, in no order. */
export function match(gazetteer: Gazetteer, typed: string): Mention[] {
  const query = parseQuery(typed);
  const named = matchNames(gazetteer, query);
  const coded = query.postalCode ? matchPostalCode(gazetteer, query.postalCode) : [];
  const isPinpointed = named.length === 1 && !named.some(({ entry }) => isArea(entry));
  return isPinpointed || coded.length === 0 ? named : coded;
}
