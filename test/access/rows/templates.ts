import { buildApplyTemplate, buildSaveTemplate, saveTemplate } from '../../support/templates';
import { ADMINS, MANAGERS } from '../support/callers';

export const commands = {
  save_template: { allowed: MANAGERS, build: ({ vanId }) => buildSaveTemplate(vanId) },
  apply_template: {
    allowed: MANAGERS,
    build: async (company) =>
      buildApplyTemplate(await saveTemplate(company), [
        await company.createLocation('Secret spare', [company.technician]),
      ]),
  },
  remove_template: {
    allowed: MANAGERS,
    build: async (company) => ({ template_id: (await saveTemplate(company)).id }),
  },
  dismiss_setup_checklist: { allowed: ADMINS, isolated: ['otherOrganization'], build: () => ({}) },
};
