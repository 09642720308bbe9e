import type { DemoStep } from '../demo-context';
import { addIssuesAndAdjustments } from './issues';

/** One day of the demo company, in order. */
export const DAILY_STEPS: DemoStep[] = [addIssuesAndAdjustments];
