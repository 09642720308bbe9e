import type { DemoStep } from '../demo-context';

export const addReceipts: DemoStep = async () => undefined;
