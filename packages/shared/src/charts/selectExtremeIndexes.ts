/**
 * Returns at most `maxCount` ascending indexes of `values`: the first, the last, and the minimum and
 * maximum of each bucket between them. Averaging would hide the lows that a balance chart must show.
 */
export function selectExtremeIndexes(values: readonly number[], maxCount: number): number[] {
  if (values.length <= maxCount) {
    return values.map((_value, index) => index);
  }

  const bucketCount = Math.floor((maxCount - 2) / 2);
  const bucketSize = Math.ceil(values.length / bucketCount);
  const indexes = new Set([0, values.length - 1]);
  for (let startIndex = 0; startIndex < values.length; startIndex += bucketSize) {
    const bucket = values.slice(startIndex, startIndex + bucketSize);
    indexes.add(startIndex + bucket.indexOf(Math.min(...bucket)));
    indexes.add(startIndex + bucket.indexOf(Math.max(...bucket)));
  }
  return [...indexes].sort((first, second) => first - second);
}
