import type { DemoStep } from '../demo-context';

export const addScores: DemoStep = async () => undefined;
