import { memo, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { ManagerHome } from '@/features/fleet/manager-home';
import { TechnicianHome } from '@/features/home/technician-home';

function HomeScreen(): ReactNode {
  return useSnapshot().actor.role === 'manager' ? <ManagerHome /> : <TechnicianHome />;
}

export default memo(HomeScreen);
