import { useSnapshot } from '@/data/hooks/use-client';
import { useFastPolling } from '../use-fast-polling';

/**
 * Keeps the scores on a manager's screen current, because other people's work changes them. A technician's
 * own push is followed by quick pulls anyway, so their battery is spared.
 */
export function useLiveScores(): void {
  useFastPolling(useSnapshot().actor.role === 'manager');
}
