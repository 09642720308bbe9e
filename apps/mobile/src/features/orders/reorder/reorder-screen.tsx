import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsFirstFrame } from '@/ui/first-frame';
import { Screen } from '@/ui/screen';
import { ApproveStep } from './approve-step';
import { PickStep } from './pick-step';
import { SendStep } from './send-step';
import type { ReorderStep } from './step-bar';

export function ReorderScreen(): ReactNode {
  const { step } = useLocalSearchParams<{ step?: ReorderStep }>();
  if (useIsFirstFrame()) return <Screen isWide title="Reorder" />;
  if (step === 'send') return <SendStep />;
  return step === 'pick' ? <PickStep /> : <ApproveStep />;
}
