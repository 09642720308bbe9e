import { calculateSum } from '@fti/domain/primitives/statistics';
import type { SummaryLabel } from './row-labels';
import type { SummaryFigure } from './summary-figures';

/** Figures that one kind of evidence suggests as the total. */
interface Evidence {
  values: number[];
  weight: number;
}

/** How much each kind of evidence counts toward a figure being the total. */
const WEIGHT = { labelled: 3, paid: 2.5, derived: 2, supporting: 1 } as const;
const CASH_STEP_CENTS = 5;

function listCents(figures: SummaryFigure[], label: SummaryLabel): number[] {
  return figures.filter((figure) => figure.label === label).map(({ cents }) => cents);
}

/** Several tax rows are either separate taxes or one tax and its base, so each and their sum are listed. */
function listPossibleTaxes(figures: SummaryFigure[]): number[] {
  const taxes = listCents(figures, 'tax');
  return [calculateSum(taxes), ...taxes];
}

/** Returns the figures that the lines may add up to, the most likely first. */
export function listLineTargets(figures: SummaryFigure[]): number[] {
  const totals = listCents(figures, 'total');
  return [
    ...listCents(figures, 'subtotal'),
    ...totals.flatMap((total) => listPossibleTaxes(figures).map((tax) => total - tax)),
    // Where prices include tax, the lines add up to the total itself.
    ...totals,
    ...listCents(figures, 'count'),
  ];
}

export function findPrintedSubtotal(figures: SummaryFigure[]): number | undefined {
  return listCents(figures, 'subtotal')[0];
}

/** Returns the printed subtotal if the tax and the total prove that it was read correctly. */
export function findConfirmedSubtotal(figures: SummaryFigure[]): number | undefined {
  const totals = listCents(figures, 'total');
  return listCents(figures, 'subtotal').find((subtotal) =>
    listPossibleTaxes(figures).some((tax) => totals.includes(subtotal + tax)),
  );
}

/** Returns the figures above `subtotalCents` that are printed twice, as a total and its payment are. */
function listRepeatedCents(figures: SummaryFigure[], subtotalCents = 0): number[] {
  return figures
    .map(({ cents }) => cents)
    .filter((cents, index, all) => cents > subtotalCents && all.indexOf(cents) < index);
}

function getPaymentEvidence(figures: SummaryFigure[]): Evidence {
  const payments = listCents(figures, 'payment').map(Math.abs);
  const [change] = listCents(figures, 'change').map(Math.abs);
  if (change === undefined) return { values: payments, weight: WEIGHT.supporting };
  return {
    values: payments.map((payment) => payment - change).filter((cents) => cents > 0),
    weight: WEIGHT.paid,
  };
}

/** Returns the printed figures that result from applying the cash rounding to one of `unroundedCents`. */
function listRoundedCents(figures: SummaryFigure[], unroundedCents: number[]): number[] {
  const rounding = listCents(figures, 'rounding')
    .map(Math.abs)
    .find((cents) => cents > 0 && cents <= CASH_STEP_CENTS);
  return figures
    .map(({ cents }) => cents)
    .filter(
      (cents) =>
        cents % CASH_STEP_CENTS === 0 && unroundedCents.some((other) => Math.abs(other - cents) === rounding),
    );
}

/** Returns the total that most evidence agrees on, since several rows say "total" and any may be misread. */
export function findTotal(figures: SummaryFigure[], lineSumCents: number | undefined): number | undefined {
  const legibleFigures = figures.filter(({ isDamaged }) => !isDamaged);
  const damagedFigures = figures.filter(({ isDamaged }) => isDamaged);
  const totals = listCents(legibleFigures, 'total');
  const subtotalCents = findPrintedSubtotal(figures) ?? lineSumCents;
  const taxedSubtotals =
    subtotalCents === undefined ? [] : listPossibleTaxes(figures).map((tax) => subtotalCents + tax);
  const discountedTotals = totals.filter((total) =>
    listCents(figures, 'savings').some((savings) => taxedSubtotals.includes(total + Math.abs(savings))),
  );
  const evidence: Evidence[] = [
    {
      values: totals.length > 0 ? totals : listRepeatedCents(figures, subtotalCents),
      weight: WEIGHT.labelled,
    },
    { values: listCents(damagedFigures, 'total'), weight: WEIGHT.derived },
    { values: [...taxedSubtotals, ...discountedTotals], weight: WEIGHT.derived },
    getPaymentEvidence(figures),
    { values: listRoundedCents(legibleFigures, [...totals, ...taxedSubtotals]), weight: WEIGHT.labelled },
  ];

  // Being printed supports a figure, but does not by itself make it a possible total.
  const printed: Evidence = { values: legibleFigures.map(({ cents }) => cents), weight: WEIGHT.supporting };
  const getScore = (cents: number): number =>
    calculateSum(
      [...evidence, printed].filter(({ values }) => values.includes(cents)).map(({ weight }) => weight),
    );
  return evidence.flatMap(({ values }) => values).sort((left, right) => getScore(right) - getScore(left))[0];
}
