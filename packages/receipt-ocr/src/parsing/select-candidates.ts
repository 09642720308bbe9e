import { calculateSum } from '@fti/domain/primitives/statistics';

/** One possible meaning of a row. */
export interface Summand {
  kind: string;
  /** What the row adds to the sum. */
  cents: number;
  penalty: number;
}

export interface Selection<Candidate> {
  /** One per row. */
  candidates: Candidate[];
  /** The target that the candidates add up to, if any. */
  matchedCents: number | undefined;
  /** The sum of the candidates' penalties. The highest allowed when they add up to no target. */
  penalty: number;
}

interface Combination<Candidate> {
  candidates: Candidate[];
  penalty: number;
}

/** With more freedom than this, some combination reaches almost any target by coincidence. */
const MAX_PENALTY = 6;
const MAX_COMBINATIONS = 2000;

/** Maps each reachable sum to the combination that reaches it with the lowest penalty. */
function combineCandidates<Candidate extends Summand>(
  candidatesByRow: Candidate[][],
): Map<number, Combination<Candidate>> {
  let combinations = new Map<number, Combination<Candidate>>([[0, { candidates: [], penalty: 0 }]]);
  for (const rowCandidates of candidatesByRow) {
    const extended = new Map<number, Combination<Candidate>>();
    for (const [cents, combination] of combinations) {
      for (const candidate of rowCandidates) {
        const penalty = combination.penalty + candidate.penalty;
        if (
          penalty <= MAX_PENALTY &&
          penalty < (extended.get(cents + candidate.cents)?.penalty ?? Infinity)
        ) {
          extended.set(cents + candidate.cents, {
            candidates: [...combination.candidates, candidate],
            penalty,
          });
        }
      }
    }
    combinations = new Map(
      [...extended].sort(([, left], [, right]) => left.penalty - right.penalty).slice(0, MAX_COMBINATIONS),
    );
  }
  return combinations;
}

/**
 * Chooses the most plausible candidates that add up to one of `targetsCents`, preferring earlier targets.
 * When none do, every row keeps its plain reading.
 */
export function selectCandidates<Candidate extends Summand>(
  candidatesByRow: Candidate[][],
  targetsCents: number[],
): Selection<Candidate> {
  const plainCandidates = candidatesByRow.flatMap((candidates) => candidates.slice(0, 1));
  const plainCents = calculateSum(plainCandidates.map(({ cents }) => cents));
  // The search takes seconds for hundreds of rows, and cannot improve on plain readings that add up.
  const isPlain = targetsCents.includes(plainCents) && plainCandidates.every(({ penalty }) => penalty === 0);
  const combinations = isPlain
    ? new Map([[plainCents, { candidates: plainCandidates, penalty: 0 }]])
    : combineCandidates(candidatesByRow);
  const [best] = targetsCents
    .flatMap((matchedCents) => {
      const combination = combinations.get(matchedCents);
      return combination?.candidates.some(({ kind }) => kind === 'item')
        ? [{ ...combination, matchedCents }]
        : [];
    })
    .sort((left, right) => left.penalty - right.penalty);
  return (
    best ?? {
      candidates: plainCandidates,
      matchedCents: undefined,
      penalty: MAX_PENALTY,
    }
  );
}
