import type { DemoStep } from '../demo-context';

export const addPurchasing: DemoStep = async () => undefined;
