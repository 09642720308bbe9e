import { formatMoney, sumAmounts } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatTimestamp } from '@fti/domain/primitives/time';
import { formatLocalDate } from '@fti/domain/reports/period';
import type { BillingDetail } from '@fti/domain/wire/billing';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { Section } from '@/ui/panel';
import { Text } from '@/ui/text';
import { BillSheet } from './bill-sheet';
import { describeInvoice } from './billing-text';
import { findOtherProperty } from './checks-section';
import { LineTable } from './line-table';

const FIRST_PAGE_SIZE = 5;

interface SectionProps {
  detail: BillingDetail;
}

export function BillsSection({ detail: { bills } }: SectionProps): ReactNode {
  const { currency } = useOrganization();
  const [openBillId, setOpenBillId] = useState<string>();
  const openBill = bills.find(({ id }) => id === openBillId);
  if (bills.length === 0) return null;
  return (
    <Section title="Billed">
      <PagedRowGroup firstPageSize={FIRST_PAGE_SIZE}>
        {bills.map(({ id, invoice_number, billed_at, undone_at, lines }) => (
          <ListRow
            key={id}
            title={describeInvoice(invoice_number)}
            subtitle={formatTimestamp(billed_at)}
            trailing={
              <Text variant="label" color={undone_at === null ? 'text' : 'muted'}>
                {formatMoney(sumAmounts(lines), currency)}
              </Text>
            }
            onPress={() => setOpenBillId(id)}
          >
            {undone_at !== null && <Badge label="Undone" />}
          </ListRow>
        ))}
      </PagedRowGroup>
      {openBill && <BillSheet bill={openBill} onClose={() => setOpenBillId(undefined)} />}
    </Section>
  );
}

/** Absent while nothing is billed, because it would repeat the unbilled lines. */
export function PartsSection({ detail: { parts } }: SectionProps): ReactNode {
  const issuedParts = parts.filter(({ qty }) => qty > 0);
  if (issuedParts.length === 0 || parts.every(({ billed_qty }) => billed_qty === 0)) return null;
  const lines = issuedParts.map((part) => ({
    ...part,
    amount: part.price,
    note: part.unbilled_qty === 0 ? undefined : `${formatQuantity(part.billed_qty)} billed`,
  }));
  return (
    <Section title="All parts">
      <LineTable lines={lines} />
    </Section>
  );
}

export function VisitsSection({ detail }: SectionProps): ReactNode {
  const snapshot = useSnapshot();
  const { property_id, property_label, address_text, visits } = detail;
  if (property_id === null && visits.length === 0) return null;
  return (
    <Section title={visits.length > 0 ? 'Property and visits' : 'Property'}>
      <PagedRowGroup firstPageSize={FIRST_PAGE_SIZE}>
        {property_id !== null && (
          <ListRow
            icon={MapPin}
            title={property_label ?? ''}
            subtitle={address_text ?? undefined}
            onPress={() => router.push(`/properties/${property_id}`)}
          />
        )}
        {visits.map(({ date, member_ids }, index) => (
          <ListRow
            key={index}
            icon={CalendarDays}
            title={date === null ? 'Not scheduled' : formatLocalDate(date)}
            subtitle={member_ids.map((id) => getMemberName(snapshot, id)).join(', ') || 'Nobody assigned'}
          />
        ))}
      </PagedRowGroup>
    </Section>
  );
}

export function IssuesSection({ detail }: SectionProps): ReactNode {
  const snapshot = useSnapshot();
  if (detail.issues.length === 0) return null;
  return (
    <Section title="Issues">
      <PagedRowGroup firstPageSize={FIRST_PAGE_SIZE}>
        {detail.issues.map((issue) => (
          <ListRow
            key={issue.id}
            title={formatTimestamp(issue.occurred_at)}
            subtitle={joinDetails(
              getMemberName(snapshot, issue.member_id),
              findOtherProperty(snapshot, detail, issue)?.label,
            )}
            onPress={() => router.push(`/issues/${issue.id}`)}
          >
            {issue.undone_at !== null && <Badge label="Undone" />}
          </ListRow>
        ))}
      </PagedRowGroup>
    </Section>
  );
}
