import type { CommandBody } from '@fti/domain/commands/registry';
import { DEMO_PRODUCTS } from '../catalog';
import { DEMO_MANAGER } from '../company';
import { HISTORY_DAYS, pushCommands, type DemoStep } from '../demo-context';

const NICKNAMES_BY_NAME: Partial<Record<string, string[]>> = {
  '45/5 MFD 440 V dual run capacitor': ['summer special'],
  'Toilet flapper, 3 in.': ['big red', 'Alder Court flapper'],
  'Condensate float switch': ['ceiling saver'],
};

export const addNicknames: DemoStep = async (context, daysAgo) => {
  if (daysAgo !== HISTORY_DAYS) return;
  const commands = DEMO_PRODUCTS.flatMap(({ product_id, name }): CommandBody[] => {
    const nicknames = NICKNAMES_BY_NAME[name];
    return nicknames ? [{ kind: 'update_product', product_id, nicknames }] : [];
  });
  await pushCommands(context, DEMO_MANAGER, commands);
};
