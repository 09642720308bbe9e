/** A browser counts consecutive clicks in `detail`. A key press has no `nativeEvent`, so it is undefined. */
export function isDoubleTap(_firstTap: UIEvent | undefined, secondTap: UIEvent | undefined): boolean {
  return secondTap?.detail === 2;
}
