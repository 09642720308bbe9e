import { formatCount } from '@fti/domain/primitives/text';
import type { BillLine } from '@fti/domain/rows/billing';
import type { JobPart } from '@fti/domain/wire/billing';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { copyText } from '@/device/copy-text';
import { useDownload } from '@/shared/use-download';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { useShowToast } from '@/ui/toast';
import { formatInvoiceLines } from './billing-text';

interface LineActionsProps {
  lines: BillLine[];
  parts: JobPart[];
  /** Selects `lines` on the server. */
  downloadQuery: Record<string, string | undefined>;
}

export function LineActions({ lines, parts, downloadQuery }: LineActionsProps): ReactNode {
  const showToast = useShowToast();
  const download = useDownload();
  const copy = useAction(async () => {
    const isCopied = await copyText(formatInvoiceLines(lines, parts));
    if (isCopied) showToast({ message: `Copied ${formatCount(lines.length, 'line')}` });
  });
  return (
    <>
      <ErrorNotice message={copy.error ?? download.error} />
      <Row>
        <Button fill label="Copy" icon={Copy} variant="secondary" onPress={copy.run} />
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
