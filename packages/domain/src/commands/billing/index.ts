import { markBilled } from './mark-billed';
import { setBillingSettings } from './set-billing-settings';
import { undoBill } from './undo-bill';

export const billingCommands = {
  mark_billed: markBilled,
  set_billing_settings: setBillingSettings,
  undo_bill: undoBill,
};
