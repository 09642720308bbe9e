/** Returns the letters of `text` in upper case, since the model drops spaces and reads O as 0. */
export function toLetters(text: string): string {
  return text
    .toUpperCase()
    .replace(/(?<=[A-Z])0(?![\d.])|(?<![\d.])0(?=[A-Z])/g, 'O')
    .replace(/[^A-Z]/g, '');
}

/** True when some substring of `text` is within `maxEdits` insertions, deletions or substitutions of `word`. */
export function containsApproximately(text: string, word: string, maxEdits: number): boolean {
  let distances = new Array<number>(text.length + 1).fill(0);
  for (const [wordIndex, character] of Array.from(word).entries()) {
    const nextDistances = [wordIndex + 1];
    for (let index = 0; index < text.length; index++) {
      const substitution = (distances[index] ?? 0) + (character === text[index] ? 0 : 1);
      nextDistances.push(
        Math.min(substitution, (distances[index + 1] ?? 0) + 1, (nextDistances[index] ?? 0) + 1),
      );
    }
    distances = nextDistances;
  }
  return Math.min(...distances) <= maxEdits;
}
