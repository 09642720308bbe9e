import type { ReactNode } from 'react';
import { MissingScreen } from '@/ui/missing-screen';

export default function NotFoundScreen(): ReactNode {
  return <MissingScreen subject="page" />;
}
