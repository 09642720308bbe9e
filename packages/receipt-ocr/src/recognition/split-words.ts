import { calculateMean } from '@fti/domain/primitives/statistics';
import type { Span } from '../text-box';
import type { DecodedCharacter } from './decode-characters';

/** The extent is in frames. */
export interface DecodedWord extends Span {
  text: string;
}

const LIKELY_SPACE_PROBABILITY = 0.1;
const POSSIBLE_SPACE_PROBABILITY = 0.01;
/** Gaps between characters, as multiples of the mean gap within words. */
const WIDE_GAP_RATIO = 1.2;
const CERTAIN_GAP_RATIO = 1.8;

/**
 * Joins characters into words. The model ranks the blank above the space at about a third of word breaks, so a
 * break is inferred from the space's probability together with the distance between the characters.
 */
export function splitWords(characters: DecodedCharacter[]): DecodedWord[] {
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
  const words: DecodedWord[] = [];
  for (const { text, frame, spaceProbability, gap } of spacedCharacters) {
    const minGapRatio = spaceProbability > POSSIBLE_SPACE_PROBABILITY ? WIDE_GAP_RATIO : CERTAIN_GAP_RATIO;
    const word = words.at(-1);
    const right = frame + 0.5 + pitch / 2;
    if (!word || spaceProbability > LIKELY_SPACE_PROBABILITY || gap > minGapRatio * pitch) {
      words.push({ text, left: frame + 0.5 - pitch / 2, right });
    } else {
      word.text += text;
      word.right = right;
    }
  }
  return words;
}
