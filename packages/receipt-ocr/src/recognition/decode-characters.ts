export interface DecodedCharacter {
  text: string;
  probability: number;
  /** The middle of the frames that emitted the character. */
  frame: number;
  /** The highest probability of a space since the previous character. */
  spaceProbability: number;
}

export type CharacterDecoder = (probabilities: Float32Array) => DecodedCharacter[];

const BLANK_CLASS = 0;

/**
 * Returns a greedy CTC decoder. It considers only the characters of English-language receipts, so a smudged
 * letter becomes the most probable Latin character instead of one of the model's 6,000 Chinese ones.
 */
export function createCharacterDecoder(alphabet: string[]): CharacterDecoder {
  const allowedClasses = alphabet.flatMap((character, index) =>
    /^[!-~£€]$/.test(character.normalize('NFKC')) ? [index] : [],
  );
  const spaceClass = alphabet.lastIndexOf(' ');

  return (probabilities) => {
    const characters: DecodedCharacter[] = [];
    let previousText = '';
    let spaceProbability = 0;
    for (let frame = 0; frame < probabilities.length / alphabet.length; frame++) {
      const getProbability = (index: number): number => probabilities[frame * alphabet.length + index] ?? 0;
      const bestClass = allowedClasses.reduce(
        (best, index) => (getProbability(index) > getProbability(best) ? index : best),
        getProbability(spaceClass) > getProbability(BLANK_CLASS) ? spaceClass : BLANK_CLASS,
      );
      const text = (alphabet[bestClass] ?? '').normalize('NFKC').trim();
      const probability = getProbability(bestClass);
      const previous = characters.at(-1);
      if (text === '') {
        spaceProbability = Math.max(spaceProbability, getProbability(spaceClass));
      } else if (previous && text === previousText) {
        previous.frame += 0.5;
        previous.probability = Math.max(previous.probability, probability);
      } else {
        characters.push({ text, probability, frame, spaceProbability });
        spaceProbability = 0;
      }
      previousText = text;
    }
    return characters;
  };
}
