import { expect, test } from 'vitest';
import { createCharacterDecoder } from './decode-characters';
import { splitWords } from './split-words';

const ALPHABET = ['', 'A', 'B', '工', ' '];
const BLANK = { '': 1 };

function decodeFrames(frames: Record<string, number>[]): string {
  const probabilities = frames.flatMap((frame) => ALPHABET.map((character) => frame[character] ?? 0));
  return splitWords(createCharacterDecoder(ALPHABET)(new Float32Array(probabilities)))
    .map(({ text }) => text)
    .join(' ');
}

test('merges repeated frames unless a blank separates them', () => {
  expect(decodeFrames([{ A: 1 }, { A: 1 }, BLANK, { A: 1 }])).toBe('AA');
});

test('takes the most probable Latin character instead of a Chinese one', () => {
  expect(decodeFrames([{ 工: 0.7, B: 0.2, '': 0.1 }])).toBe('B');
});

test('restores a space that the model ranks below the blank', () => {
  expect(decodeFrames([{ A: 1 }, { '': 0.8, ' ': 0.2 }, { B: 1 }])).toBe('A B');
});

test('restores a space at a wide gap', () => {
  const word = [{ A: 1 }, BLANK, { B: 1 }, BLANK, { A: 1 }, BLANK, { B: 1 }];
  expect(decodeFrames([...word, BLANK, BLANK, BLANK, BLANK, ...word])).toBe('ABAB ABAB');
});
