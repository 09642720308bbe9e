import { listIssuedQuantities } from '@fti/domain/commands/corrections/issue-lines';
import { normalizeJobNumber } from '@fti/domain/jobs/job';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { subtractQuantities } from '@fti/domain/primitives/quantity';
import { compareText } from '@fti/domain/primitives/text';
import { compareTimestamps } from '@fti/domain/primitives/time';
import { sumLots, toCurrentLot } from '@fti/domain/receipts/pair-lots';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { describeProduct } from '@fti/domain/rows/descriptions';
import type { Issue } from '@fti/domain/rows/stock';
import { listIssuedUnits, listSerialNumbers, toSerialKey } from '@fti/domain/serial-numbers/serial-entries';
import type { Installation, InstallationFilter } from '@fti/domain/wire/installations';
import type { Snapshot } from '../replica/snapshot';
import { listOwnAssignments, listOwnIssues } from './jobs';

/** One part of one issue. */
export interface InstalledPart {
  installation: Installation;
  /** The current product, in whose unit `qty` is. */
  product_id: string;
  name: string;
  qty: number;
  serialNumbers: string[];
  missingCount: number;
}

function getPropertyId(
  snapshot: Snapshot,
  { property_id }: { property_id: string | null },
): string | undefined {
  return getCurrentRow(snapshot, 'properties', property_id ?? '')?.id;
}

function isSerialMatch(serialNumber: string, query: string): boolean {
  const key = toSerialKey(serialNumber);
  return key.startsWith(toSerialKey(query)) || key.endsWith(toSerialKey(query));
}

/** Returns the issues on the device that still stand and match `filter`, whoever may see them. */
function listMatchingIssues(snapshot: Snapshot, filter: InstallationFilter): Issue[] {
  const { actor } = snapshot;
  const { property_id, job_number, serial_number } = filter;
  function isMatch(issue: Issue): boolean {
    if (property_id !== undefined)
      return (
        issue.property_id !== null &&
        getPropertyId(snapshot, issue) === getPropertyId(snapshot, { property_id })
      );
    if (job_number !== undefined) return issue.job_number === normalizeJobNumber(job_number);
    if (serial_number !== undefined)
      return listSerialNumbers(snapshot, issue.id).some((row) =>
        isSerialMatch(row.serial_number, serial_number),
      );
    return issue.lacks_serial_numbers && (actor.role === 'manager' || issue.member_id === actor.memberId);
  }
  return snapshot.listRows('issues').filter((issue) => !issue.undone_at && isMatch(issue));
}

/** The device's counterpart of the rule in `list_installations`. It does not know of issues older than 30 days. */
function createVisibilityCheck(snapshot: Snapshot, filter: InstallationFilter): (issue: Issue) => boolean {
  const { role, memberId } = snapshot.actor;
  const assignments = listOwnAssignments(snapshot);
  const jobNumber = normalizeJobNumber(filter.job_number);
  if (role === 'manager' || assignments.some(({ job_number }) => job_number === jobNumber)) return () => true;
  const workPropertyIds = new Set(
    [...assignments, ...listOwnIssues(snapshot)].flatMap((row) => getPropertyId(snapshot, row) ?? []),
  );
  return (issue) => issue.member_id === memberId || workPropertyIds.has(getPropertyId(snapshot, issue) ?? '');
}

function toInstallation(snapshot: Snapshot, issue: Issue): Installation {
  return {
    ...issue,
    is_accessible: true,
    lines: listIssuedQuantities(snapshot, issue.id).map((quantity) => ({ ...quantity, corrections: [] })),
    serial_numbers: listSerialNumbers(snapshot, issue.id),
  };
}

function listParts(snapshot: Snapshot, installation: Installation): InstalledPart[] {
  const quantities = installation.lines
    .map(({ product_id, qty, corrections }) => ({
      product_id,
      qty: subtractQuantities(qty, sumLots(snapshot, corrections, product_id)),
    }))
    .filter(({ qty }) => qty > 0);
  const units = listIssuedUnits(snapshot, quantities, installation.serial_numbers);
  const currentLots = quantities.map((quantity) => toCurrentLot(snapshot, quantity));
  return groupByKey(currentLots, (lot) => lot.product_id)
    .map((lots) => {
      const { product_id } = lots[0];
      const { entries = [], missingCount = 0 } = units.find(({ product }) => product.id === product_id) ?? {};
      return {
        installation,
        product_id,
        name: describeProduct(snapshot, product_id),
        qty: sumLots(snapshot, lots, product_id),
        serialNumbers: entries.map((entry) => entry.serial_number),
        missingCount,
      };
    })
    .sort(
      (left, right) =>
        right.serialNumbers.length - left.serialNumbers.length || compareText(left.name, right.name),
    );
}

/**
 * Returns the parts that match `filter`, newest first, from the device and from the server's `installations`. The
 * device's version of an issue wins, because it shows pending changes.
 */
export function listInstalledParts(
  snapshot: Snapshot,
  filter: InstallationFilter,
  installations: Installation[] = [],
): InstalledPart[] {
  const { serial_number, missing } = filter;
  const serverIds = new Set(installations.map(({ id }) => id));
  const matchingIssues = listMatchingIssues(snapshot, filter);
  const isVisible = matchingIssues.length > 0 ? createVisibilityCheck(snapshot, filter) : () => false;
  return matchingIssues
    .filter((issue) => serverIds.has(issue.id) || isVisible(issue))
    .map((issue) => toInstallation(snapshot, issue))
    .concat(installations.filter(({ id }) => !snapshot.getRow('issues', id)))
    .sort((left, right) => compareTimestamps(right.occurred_at, left.occurred_at))
    .flatMap((installation) => listParts(snapshot, installation))
    .filter((part) => !missing || part.missingCount > 0)
    .filter(
      (part) =>
        serial_number === undefined || part.serialNumbers.some((each) => isSerialMatch(each, serial_number)),
    );
}
