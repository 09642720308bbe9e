import { useEffect, useState } from 'react';

interface IdleTimeout {
  isIdle: boolean;
  /** Ends the idle state and restarts the timeout. */
  recordActivity: () => void;
}

export function useIdleTimeout(timeoutMs: number): IdleTimeout {
  const [activityCount, setActivityCount] = useState(0);
  const [isIdle, setIsIdle] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsIdle(true), timeoutMs);
    return () => clearTimeout(timer);
  }, [activityCount, timeoutMs]);

  function recordActivity(): void {
    setIsIdle(false);
    setActivityCount((count) => count + 1);
  }

  return { isIdle, recordActivity };
}
