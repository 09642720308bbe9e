import type { DemoStep } from '../demo-context';

export const addCounts: DemoStep = async () => undefined;
