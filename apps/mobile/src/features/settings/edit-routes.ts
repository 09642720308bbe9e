import type { CommandKind } from '@fti/domain/commands/registry';

/** The form that reopens a rejected command of each kind, given `?replaces=<client_id>`. */
export const EDIT_ROUTES: Partial<Record<CommandKind, string>> = {
  adjust: '/adjust',
  issue: '/issue',
  transfer: '/transfer',
  count: '/count',
  correct_issue: '/issues/correct',
  receive_order: '/receive',
  accept_receipt: '/receipts',
};
