import type { DemoStep } from '../demo-context';

export const addTransfersAndCorrections: DemoStep = async () => undefined;
