import type { BillLine } from '@fti/domain/rows/billing';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { CopyButton } from '@/shared/copy-button';
import { useDownload } from '@/shared/use-download';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { formatInvoiceLines } from './billing-text';

interface LineActionsProps {
  lines: BillLine[];
  /** Selects `lines` on the server. */
  downloadQuery: Record<string, string | undefined>;
}

export function LineActions({ lines, downloadQuery }: LineActionsProps): ReactNode {
  const download = useDownload();
  return (
    <>
      <ErrorNotice message={download.error} />
      <Row>
        <CopyButton fill label="Copy" text={formatInvoiceLines(lines)} />
        <Button
          fill
          label="CSV"
          icon={Download}
          variant="secondary"
          isBusy={download.isRunning}
          onPress={() => download.run('/api/billing/lines', { query: downloadQuery })}
        />
      </Row>
    </>
  );
}
