import type { DemoStep } from '../demo-context';

export const addOrders: DemoStep = async () => undefined;
