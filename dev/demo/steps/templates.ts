import type { CommandBody } from '@fti/domain/commands/registry';
import { deriveId } from '@fti/domain/primitives/ids';
import { DEMO_MANAGER, DEMO_VANS } from '../company';
import { HISTORY_DAYS, pushCommands, type DemoStep } from '../demo-context';

const TEMPLATE_NAMES_BY_VAN: Partial<Record<string, string>> = {
  'Van 1': 'Plumbing service van',
  'Van 2': 'HVAC service van',
  'Van 5': 'Electrical van',
};

export const addTemplates: DemoStep = async (context, daysAgo) => {
  if (daysAgo !== HISTORY_DAYS) return;
  const saveCommands = DEMO_VANS.flatMap((van): CommandBody[] => {
    const name = TEMPLATE_NAMES_BY_VAN[van.name];
    if (!name) return [];
    return [
      { kind: 'save_template', template_id: deriveId('demo-template', name), name, location_id: van.id },
    ];
  });
  await pushCommands(context, DEMO_MANAGER, [...saveCommands, { kind: 'dismiss_setup_checklist' }]);
};
