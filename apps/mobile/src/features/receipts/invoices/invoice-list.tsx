import { formatMoney } from '@fti/domain/primitives/money';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import {
  INVOICE_FLAGS,
  MAX_OPEN_INVOICES,
  type OpenInvoice,
  type OpenInvoiceList,
} from '@fti/domain/wire/receipts';
import { router } from 'expo-router';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { describeDocument, InvoiceStatusBadge } from '@/shared/documents/document-labels';
import { Badge } from '@/ui/badge';
import { EmptyState } from '@/ui/empty-state';
import { Figure } from '@/ui/figure';
import { ListHeading } from '@/ui/list-heading';
import { ListRow } from '@/ui/list-row';
import { QueryState } from '@/ui/query-state';
import { VirtualList } from '@/ui/virtual-list';
import { FLAG_LABELS } from './invoice-flags';

const NO_INVOICES_STATE = (
  <EmptyState
    icon={FileSearch}
    title="No invoices to check"
    message="Send a supplier's invoice, and say which order it is for."
  />
);

function InvoiceRow({ invoice }: { invoice: OpenInvoice }): ReactNode {
  const { currency } = useOrganization();
  const { id, vendor_text, invoice_number, order_reference, accepted_at, total, flags, overcharge } = invoice;
  // A letterhead often prints a longer name than the supplier has here.
  const [vendorFirstWord = ''] = (vendor_text ?? '').toLowerCase().split(' ');
  const isVendorInReference = order_reference?.toLowerCase().startsWith(vendorFirstWord);
  return (
    <ListRow
      title={describeDocument({ document_kind: 'invoice', invoice_number })}
      subtitle={joinDetails(
        !isVendorInReference && vendor_text,
        order_reference,
        formatDate(accepted_at),
        total !== null && formatMoney(total, currency),
      )}
      trailing={
        overcharge > 0 ? (
          <Figure value={formatMoney(overcharge, currency)} label="overcharged" color="danger" />
        ) : undefined
      }
      onPress={() => router.push(`/receipts/${id}`)}
    >
      <InvoiceStatusBadge status={invoice.invoice_status} />
      {flags.length === 0 && <Badge label="Agrees with the order" tone="success" />}
      {INVOICE_FLAGS.filter((flag) => flags.includes(flag)).map((flag) => (
        <Badge key={flag} label={FLAG_LABELS[flag]} tone="warning" />
      ))}
    </ListRow>
  );
}

/** The invoices that await a decision or are disputed, largest overcharge first. */
export function InvoiceList(): ReactNode {
  const { data, error, refetch } = useServerQuery<OpenInvoiceList>('/api/invoices');
  const invoices = (data?.invoices ?? []).slice().sort((left, right) => right.overcharge - left.overcharge);
  return (
    <VirtualList
      items={invoices}
      getKey={(invoice) => invoice.id}
      header={
        invoices.length === MAX_OPEN_INVOICES ? (
          <ListHeading title={`The latest ${MAX_OPEN_INVOICES}`} />
        ) : undefined
      }
      renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
      empty={data ? NO_INVOICES_STATE : <QueryState subject="the invoices" error={error} onRetry={refetch} />}
    />
  );
}
