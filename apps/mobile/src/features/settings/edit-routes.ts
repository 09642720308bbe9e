import type { CommandKind } from '@fti/domain/commands/registry';

/** The form that reopens a rejected command of each kind, given `?replaces=<client_id>`. */
export const EDIT_ROUTES: Partial<Record<CommandKind, string>> = {
  adjust: '/adjust',
  issue: '/issue',
};
