import { getSum } from '../statistics';
import { isItem, type Candidate } from './candidate';

/** Digits that faded thermal print turns into one another. */
const LOOKALIKE_PAIRS = ['08', '38', '68', '89', '56', '06', '09', '17'];

function differsByLookalike(firstCents: number, secondCents: number): boolean {
  const [first, second] = [String(firstCents), String(secondCents)];
  const differences = Array.from(first).flatMap((digit, index) =>
    digit === second[index] ? [] : [[digit, second[index]].sort().join('')],
  );
  return first.length === second.length && LOOKALIKE_PAIRS.includes(differences.join());
}

/**
 * Makes the candidates add up to `targetCents` by changing one digit of one amount. Returns undefined unless
 * exactly one such change exists, so that a doubtful receipt is left for the user to check.
 */
export function repairDigit(candidates: Candidate[], targetCents: number): Candidate[] | undefined {
  const shortfall = targetCents - getSum(candidates.map(({ cents }) => cents));
  const suspects: Candidate[] = candidates
    .filter(isItem)
    .filter(({ cents, pricing }) => !pricing && differsByLookalike(cents, cents + shortfall));
  if (suspects.length !== 1) return undefined;
  return candidates.map((candidate) =>
    suspects.includes(candidate) ? { ...candidate, cents: candidate.cents + shortfall } : candidate,
  );
}
