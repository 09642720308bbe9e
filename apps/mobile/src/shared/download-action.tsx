import { MAX_XLSX_EXPORT_ROWS, type SpreadsheetFormat } from '@fti/domain/wire/spreadsheets';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { LoadingState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useIsDesk } from '@/ui/theme';
import { useDownload } from './use-download';

interface DownloadActionProps {
  /** Says what the file will hold. */
  description: string;
  path: string;
  query: Record<string, string | undefined>;
}

/** A screen's `headerAction` that downloads what the screen shows as a spreadsheet. */
export function DownloadAction({ description, path, query }: DownloadActionProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const download = useDownload(() => setIsOpen(false));
  const startDownload = (format: SpreadsheetFormat): void =>
    download.run(path, { query: { ...query, format } });
  return (
    <>
      <Button
        label="Download"
        icon={Download}
        variant="onBrand"
        shape={useIsDesk() ? 'compact' : 'icon'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Download" onClose={() => setIsOpen(false)}>
          <Text>{description}</Text>
          <ErrorNotice message={download.error} />
          {download.isRunning ? (
            <LoadingState label="Preparing the file" />
          ) : (
            <RowGroup>
              <ListRow
                icon={FileSpreadsheet}
                title="Excel"
                subtitle={`Up to ${MAX_XLSX_EXPORT_ROWS.toLocaleString()} rows`}
                onPress={() => startDownload('xlsx')}
              />
              <ListRow
                icon={FileText}
                title="CSV"
                subtitle="Any number of rows"
                onPress={() => startDownload('csv')}
              />
            </RowGroup>
          )}
        </Sheet>
      )}
    </>
  );
}
