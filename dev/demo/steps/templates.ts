import type { DemoStep } from '../demo-context';

export const addTemplates: DemoStep = async () => undefined;
