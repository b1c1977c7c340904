/** `values` must not be empty. */
export function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleValues = sortedValues.slice(Math.floor((values.length - 1) / 2), Math.floor(values.length / 2) + 1);
  return middleValues.reduce((sum, value) => sum + value, 0) / middleValues.length;
}
