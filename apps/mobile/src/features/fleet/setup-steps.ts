import { getSetupProgress } from '@fti/domain/commands/templates/setup-progress';
import { formatCount } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import { listLocations } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';

export interface SetupStep {
  title: string;
  detail: string;
  /** Replaces "Done". */
  doneDetail?: string;
  href: string;
  isDone: boolean;
}

/** A fleet whose bins all came from an import may have nothing to apply, so saving a template is enough. */
function hasSetUpVans(snapshot: Snapshot, vans: Location[]): boolean {
  if (getSetupProgress(snapshot).template_applied_at !== null) return true;
  return (
    snapshot.findRows('van_templates', { status: 'active' }).length > 0 &&
    vans.every((van) => snapshot.findRows('bins', { location_id: van.id }).length > 0)
  );
}

export function listSetupSteps(snapshot: Snapshot, invitationCount: number): SetupStep[] {
  const vans = listLocations(snapshot).filter((location) => location.kind === 'van');
  return [
    {
      title: vans.length > 0 ? 'Add another van' : 'Add a van',
      detail: 'One for each technician',
      doneDetail: `${formatCount(vans.length, 'van')} so far`,
      href: '/admin/locations/new',
      isDone: vans.length > 0,
    },
    {
      title: 'Import your parts',
      detail: 'The catalog, then the bins',
      href: '/import',
      isDone: snapshot.listRows('bins').length > 0,
    },
    {
      title: 'Set up your vans',
      detail: 'Copy one van to the rest',
      href: '/templates',
      isDone: hasSetUpVans(snapshot, vans),
    },
    {
      title: 'Label your shelves',
      detail: 'Make every part scannable',
      href: '/labels',
      isDone: getSetupProgress(snapshot).labels_printed_at !== null,
    },
    {
      title: 'Invite your team',
      detail: 'Give each technician a van',
      href: '/admin/members/invite',
      isDone: invitationCount > 0 || snapshot.listRows('members').length > 1,
    },
  ];
}
