import { SPREADSHEET_FORMATS, type SpreadsheetFormat } from '@fti/domain/wire/spreadsheets';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useIsOffline } from '@/data/hooks/use-client';
import { useDownload } from '@/shared/use-download';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';

const FORMAT_LABELS: Record<SpreadsheetFormat, string> = { xlsx: 'Excel', csv: 'CSV' };

/** One button for each format of the spreadsheet at `path`. `label` names the pair for screen readers. */
export function DownloadButtons({ label, path }: { label: string; path: string }): ReactNode {
  const download = useDownload();
  const isOffline = useIsOffline();
  const [requestedFormat, setRequestedFormat] = useState<SpreadsheetFormat>();

  function startDownload(format: SpreadsheetFormat): void {
    if (download.isRunning) return;
    setRequestedFormat(format);
    download.run(path, { query: { format } });
  }

  return (
    <>
      <Row role="group" aria-label={label}>
        {SPREADSHEET_FORMATS.map((format) => (
          <Button
            key={format}
            fill
            label={FORMAT_LABELS[format]}
            icon={Download}
            variant="secondary"
            shape="compact"
            blockedReason={isOffline ? 'Needs a connection' : undefined}
            isBusy={download.isRunning && format === requestedFormat}
            onPress={() => startDownload(format)}
          />
        ))}
      </Row>
      <ErrorNotice message={download.error} />
    </>
  );
}
