import type { CommandDefinition } from '../../decision/definition';
import { requireValid } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { deriveId } from '../../primitives/ids';
import { LIMITS } from '../../primitives/limits';
import type { BillingSettings } from '../../rows/billing';

export const DEFAULT_BILLING_SETTINGS: BillingSettings = {
  id: deriveId('billing-settings'),
  markup_percent: 0,
  starts_at: null,
  has_reminder: true,
};

/** Carries only the fields that change. */
export type SetBillingSettingsPayload = Partial<Omit<BillingSettings, 'id'>>;

/** Returns the message for the user, or undefined when `percent` is valid. */
export function validateMarkup(percent: number): string | undefined {
  if (!Number.isFinite(percent) || percent < 0) return 'Enter the markup as a percentage, like 35';
  if (percent > LIMITS.markupPercent) return `The markup can be at most ${LIMITS.markupPercent}%`;
  return Number(percent.toFixed(2)) === percent ? undefined : 'The markup can have at most 2 decimals';
}

export const setBillingSettings: CommandDefinition<SetBillingSettingsPayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, { rows, receivedAt }) {
    const settings = rows.getRow('billing_settings', DEFAULT_BILLING_SETTINGS.id) ?? DEFAULT_BILLING_SETTINGS;
    const {
      markup_percent = settings.markup_percent,
      starts_at = settings.starts_at,
      has_reminder = settings.has_reminder,
    } = command;
    requireValid(validateMarkup(markup_percent));
    if (starts_at !== null && starts_at > receivedAt)
      throw new Rejection('invalid', 'The first day cannot be in the future');
    rows.putRow('billing_settings', { id: settings.id, markup_percent, starts_at, has_reminder });
  },

  describe: () => 'Change the billing settings',
};
