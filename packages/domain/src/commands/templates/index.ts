import { applyTemplate } from './apply-template';
import { dismissSetupChecklist } from './dismiss-setup-checklist';
import { removeTemplate } from './remove-template';
import { saveTemplate } from './save-template';

export const templateCommands = {
  apply_template: applyTemplate,
  dismiss_setup_checklist: dismissSetupChecklist,
  remove_template: removeTemplate,
  save_template: saveTemplate,
};
