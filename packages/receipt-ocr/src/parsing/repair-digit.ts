import { calculateSum } from '@fti/domain/primitives/statistics';
import { isItem, type Candidate } from './candidate';

/** Digits that faded thermal print turns into one another. */
const LOOKALIKE_PAIRS = ['08', '38', '68', '89', '56', '06', '09', '17'];
const DOLLAR_SIGN_LOOKALIKES = ['3', '5', '8'];

function couldBeMisreadAs(printedCents: number, readCents: number): boolean {
  const [printed, read] = [String(printedCents).padStart(3, '0'), String(readCents).padStart(3, '0')];
  if (DOLLAR_SIGN_LOOKALIKES.some((digit) => read === `${digit}${printed}`)) return true;
  const differences = Array.from(printed).flatMap((digit, index) =>
    digit === read[index] ? [] : [[digit, read[index]].sort().join('')],
  );
  return printed.length === read.length && LOOKALIKE_PAIRS.includes(differences.join());
}

/**
 * Makes the candidates add up to `targetCents` by changing one digit of one amount. Returns undefined unless
 * exactly one such change exists, so that a doubtful receipt is left for the user to check.
 */
export function repairDigit(candidates: Candidate[], targetCents: number): Candidate[] | undefined {
  const shortfall = targetCents - calculateSum(candidates.map(({ cents }) => cents));
  const repairableItems: Candidate[] = candidates
    .filter(isItem)
    .filter(
      ({ cents, pricing }) =>
        !pricing && cents + shortfall !== 0 && couldBeMisreadAs(cents + shortfall, cents),
    );
  if (repairableItems.length !== 1) return undefined;
  return candidates.map((candidate) =>
    repairableItems.includes(candidate) ? { ...candidate, cents: candidate.cents + shortfall } : candidate,
  );
}
