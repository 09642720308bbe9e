import { canManagerApply } from '@fti/domain/commands/rejections/apply-rejection';
import { createLookup } from '@fti/domain/primitives/lookup';
import type { CommandResult, Resolution } from '@fti/domain/rows/command-results';
import type { ReactNode } from 'react';
import { Badge, UNKNOWN_STATUS_BADGE, type BadgeProps } from '@/ui/badge';

const getStatusBadge = createLookup<Resolution | 'open', BadgeProps>(
  {
    open: { label: 'Open', tone: 'danger' },
    discarded: { label: 'Discarded', tone: 'warning' },
    replaced: { label: 'Resent', tone: 'neutral' },
    reported: { label: 'Not recorded', tone: 'neutral' },
    applied_by_manager: { label: 'Applied by a manager', tone: 'success' },
  },
  UNKNOWN_STATUS_BADGE,
);

export function RejectionStatus({ result }: { result: CommandResult }): ReactNode {
  return (
    <>
      <Badge {...getStatusBadge(result.resolution ?? 'open')} />
      {canManagerApply(result) && <Badge label="You can apply it" tone="accent" />}
    </>
  );
}

/** The stored reason of an assignment failure addresses its author as "you", which would mislead a manager. */
export function describeRejectionReason({ code, reason }: CommandResult): string {
  return code === 'location_unavailable' ? 'The location was not assigned to them' : (reason ?? 'Rejected');
}
