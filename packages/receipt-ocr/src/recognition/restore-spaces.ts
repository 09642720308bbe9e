import { calculateMean } from '@fti/domain/primitives/statistics';
import type { DecodedCharacter } from './decode-characters';

const LIKELY_SPACE_PROBABILITY = 0.1;
const POSSIBLE_SPACE_PROBABILITY = 0.01;
/** Gaps between characters, as multiples of the mean gap within words. */
const WIDE_GAP_RATIO = 1.2;
const CERTAIN_GAP_RATIO = 1.8;

/**
 * Joins characters into text. The model ranks the blank above the space at about a third of word breaks, so a
 * break is inferred from the space's probability together with the distance between the characters.
 */
export function restoreSpaces(characters: DecodedCharacter[]): string {
  const spacedCharacters = characters.map((character, index) => ({
    ...character,
    gap: character.frame - (characters[index - 1]?.frame ?? character.frame),
  }));
  const pitch = calculateMean(
    spacedCharacters
      .slice(1)
      .filter(({ spaceProbability }) => spaceProbability <= LIKELY_SPACE_PROBABILITY)
      .map(({ gap }) => gap),
  );
  return spacedCharacters
    .map(({ text, spaceProbability, gap }) => {
      const minGapRatio = spaceProbability > POSSIBLE_SPACE_PROBABILITY ? WIDE_GAP_RATIO : CERTAIN_GAP_RATIO;
      return spaceProbability > LIKELY_SPACE_PROBABILITY || gap > minGapRatio * pitch ? ` ${text}` : text;
    })
    .join('')
    .trim();
}
