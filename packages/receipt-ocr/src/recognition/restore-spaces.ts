import { getMedian } from '../statistics';
import type { DecodedCharacter } from './decode-characters';

export function restoreSpaces(characters: DecodedCharacter[]): string {
  const gaps = characters.map(({ frame }, index) => frame - (characters[index - 1]?.frame ?? frame));
  const pitch = getMedian(gaps.slice(1));
  return characters
    .map(({ text, spaceProbability }, index) =>
      spaceProbability > 0.2 || (gaps[index] ?? 0) > 1.7 * pitch ? ` ${text}` : text,
    )
    .join('')
    .trim();
}
