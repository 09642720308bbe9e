import type { ComponentType, ReactNode } from 'react';
import { useSnapshotSelector } from '@/data/hooks/use-client';
import { MissingScreen } from '@/ui/missing-screen';

/** Wraps a route's screen so that other members see "Not available". The server enforces the same rule. */
export function restrictToRole(role: 'manager' | 'admin', ScreenComponent: ComponentType): ComponentType {
  return function RestrictedScreen(): ReactNode {
    const isAllowed = useSnapshotSelector(({ actor }) =>
      role === 'admin' ? actor.isAdmin : actor.role === 'manager',
    );
    return isAllowed ? <ScreenComponent /> : <MissingScreen subject="page" />;
  };
}
