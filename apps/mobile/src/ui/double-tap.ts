import type { NativeTouchEvent } from 'react-native';

const MAX_INTERVAL_MS = 350;
/** Small enough that quick taps on two adjacent keypad keys are not a double tap. */
const MAX_DISTANCE_DP = 16;

export type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

export function isDoubleTap(firstTap: Tap, secondTap: Tap): boolean {
  const distance = Math.hypot(secondTap.pageX - firstTap.pageX, secondTap.pageY - firstTap.pageY);
  return distance <= MAX_DISTANCE_DP && secondTap.timestamp - firstTap.timestamp <= MAX_INTERVAL_MS;
}
