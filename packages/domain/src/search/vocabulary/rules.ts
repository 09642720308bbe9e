import { ELECTRICAL_RULES } from './electrical';
import { HARDWARE_RULES } from './hardware';
import { HVAC_RULES } from './hvac';
import { PLUMBING_RULES } from './plumbing';
import { SPANISH_RULES } from './spanish';

/**
 * One line of a vocabulary file, in a format like Solr's synonyms:
 *
 *     a, b, c         synonyms: each phrase finds the others
 *     a, b => c, d    translation: a and b mean c or d, or a synonym of those
 *     a, b ~> c, d    related: a and b may mean c or d, or a synonym of those, which rank lower
 *
 * A title matches a target when it has all of the target's words in any order, and none of those marked with a
 * minus. Spacing, plurals and abbreviations need no rules. A source starts with digits, never with a number word.
 */
export interface Rule {
  kind: 'synonym' | 'translation' | 'related';
  sources: string[];
  targets: string[];
}

function parseRule(line: string): Rule {
  const [sources = '', operator, targets = sources] = line.split(/ ([=~])> /);
  const directedKind = operator === '=' ? 'translation' : 'related';
  return {
    kind: operator === undefined ? 'synonym' : directedKind,
    sources: sources.split(', '),
    targets: targets.split(', '),
  };
}

export function parseRules(): Rule[] {
  return [PLUMBING_RULES, HVAC_RULES, ELECTRICAL_RULES, HARDWARE_RULES, SPANISH_RULES]
    .flatMap((text) => text.split('\n'))
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map(parseRule);
}
