export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for an empty list. */
export function calculateMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : calculateSum(values) / values.length;
}

/** Returns the upper median, or 0 for an empty list. */
export function calculateMedian(values: readonly number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;
}
