import { useEffect, useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from './button';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** A button that appears where another was just tapped. It starts disabled, so a double tap cannot press it. */
export function DelayedButton({ blockedReason, ...props }: ButtonProps): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} blockedReason={blockedReason ?? (isEnabled ? undefined : props.label)} />;
}
