import { formatCount } from '@fti/domain/primitives/text';
import type { Property } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { BillingDetail, JobIssue } from '@fti/domain/wire/billing';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import type { Snapshot } from '@/data/replica/snapshot';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { listShownLines } from './use-job-detail';

interface Check {
  title: string;
  subtitle?: string;
  href: string;
}

/** Returns the property of `issue` if it is not the job's, nor was merged into it. */
export function findOtherProperty(
  snapshot: Snapshot,
  detail: BillingDetail,
  issue: JobIssue,
): Property | undefined {
  const property = getCurrentRow(snapshot, 'properties', issue.property_id ?? '');
  return property?.id === detail.property_id ? undefined : property;
}

function listReceiptChecks({ unaccepted_receipt_ids: receiptIds }: BillingDetail): Check[] {
  if (receiptIds.length === 0) return [];
  const title = `${formatCount(receiptIds.length, 'receipt is', 'receipts are')} not accepted yet`;
  return [{ title, subtitle: 'Accepting adds the parts to this job', href: `/receipts/${receiptIds[0]}` }];
}

/** Names the latest issue with each fault. */
function listIssueChecks(snapshot: Snapshot, detail: BillingDetail): Check[] {
  if (listShownLines(detail).length === 0) return [];
  const issues = detail.issues.filter(({ undone_at }) => undone_at === null);
  const serialChecks = issues
    .filter((issue) => issue.lacks_serial_numbers)
    .map(({ id }) => ({ title: 'A serial number is missing', href: `/issues/${id}` }));
  const propertyChecks = issues.flatMap((issue) => {
    const property = findOtherProperty(snapshot, detail, issue);
    if (!property) return [];
    return {
      title: `Parts were issued to ${property.label}`,
      subtitle: 'Correct the issue, or merge the two properties if they are one',
      href: `/issues/${issue.id}`,
    };
  });
  return [...serialChecks.slice(0, 1), ...propertyChecks.slice(0, 1)];
}

/** What could make an invoice incomplete or wrong if it were written now. */
export function ChecksSection({ detail }: { detail: BillingDetail }): ReactNode {
  const checks = [...listReceiptChecks(detail), ...listIssueChecks(useSnapshot(), detail)];
  if (checks.length === 0) return null;
  return (
    <Section title="Check before you bill">
      <RowGroup>
        {checks.map(({ title, subtitle, href }) => (
          <ListRow
            key={title}
            leading={<Icon glyph={TriangleAlert} color="warning" />}
            title={title}
            subtitle={subtitle}
            onPress={() => router.push(href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
