export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for an empty list. */
export function getMean(values: number[]): number {
  return values.length === 0 ? 0 : getSum(values) / values.length;
}

/** Returns the upper median, or 0 for an empty list. */
export function getMedian(values: number[]): number {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}
