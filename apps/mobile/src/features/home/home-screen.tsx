import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { ManagerHome } from './manager-home';
import { TechnicianHome } from './technician-home';

export function HomeScreen(): ReactNode {
  return useSnapshot().actor.role === 'manager' ? <ManagerHome /> : <TechnicianHome />;
}
