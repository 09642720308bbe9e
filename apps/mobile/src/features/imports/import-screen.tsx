import { formatCount } from '@fti/domain/primitives/text';
import { IMPORT_KINDS, type ImportKind } from '@fti/domain/wire/import-fields';
import { IMPORT_LIMITS } from '@fti/domain/wire/imports';
import { router, useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useIsOffline } from '@/data/hooks/use-client';
import { pickSpreadsheet } from '@/device/pick-files';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { Panel, Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { DownloadButtons } from './download-buttons';
import { KIND_GLYPHS, KindChoice } from './kinds';
import { PastImports } from './past-imports';
import { useImportApi } from './use-import';

const GUIDES: Record<ImportKind, { title: string; message: string; columns: string[] }> = {
  catalog: {
    title: 'Parts and their costs',
    message:
      "Your parts list or a supplier's price list. New parts are added, known ones are updated, and stock is left alone.",
    columns: ['SKU', 'Name', 'Barcode', 'Unit', 'Unit cost', 'Supplier', 'Pack size'],
  },
  bins: {
    title: 'What each location holds',
    message:
      "One row for each part on a shelf. Missing parts are added, and a new bin's quantity becomes its opening stock.",
    columns: ['Location', 'Shelf', 'SKU', 'Name', 'Quantity', 'Minimum', 'Maximum'],
  },
  properties: {
    title: 'Where parts get installed',
    message: 'Your list of properties or customers. An address can be in one column or several.',
    columns: ['Label', 'Address', 'City', 'State', 'Postal code'],
  },
  jobs: {
    title: 'Jobs from your dispatch system',
    message:
      "An export from Jobber, Housecall Pro, Workiz, ServiceTitan or the like. Each technician finds the day's jobs on Home.",
    columns: ['Job number', 'Customer', 'Address', 'Date', 'Technicians'],
  },
};

function KindGuide({ kind }: { kind: ImportKind }): ReactNode {
  const { title, message, columns } = GUIDES[kind];
  return (
    <Panel>
      <Row gap="md">
        <Icon glyph={KIND_GLYPHS[kind]} color="accent" />
        <Text variant="heading">{title}</Text>
      </Row>
      <Text variant="detail">{message}</Text>
      <Row wrap gap="xs">
        {columns.map((column) => (
          <Badge key={column} label={column} />
        ))}
      </Row>
      <Text variant="detail" color="muted">
        CSV, TSV or XLSX, with your own column names, up to {IMPORT_LIMITS.fileMegabytes} MB and{' '}
        {formatCount(IMPORT_LIMITS.rows, 'row')}.
      </Text>
    </Panel>
  );
}

export function ImportScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = IMPORT_KINDS.find((candidate) => candidate === params.kind) ?? 'catalog';
  const isOffline = useIsOffline();
  const { uploadFile } = useImportApi();
  const upload = useAction(async () => {
    const file = await pickSpreadsheet();
    if (file) router.push(`/imports/${(await uploadFile(kind, file)).id}`);
  });
  const footer = (
    <>
      <ErrorNotice message={upload.error} />
      <Button
        label={upload.isRunning ? 'Reading the file' : 'Choose a file'}
        icon={FileUp}
        isBusy={upload.isRunning}
        blockedReason={isOffline ? 'Needs a connection' : undefined}
        onPress={upload.run}
      />
    </>
  );
  return (
    <Screen title="Import" subtitle="Nothing is saved until you confirm" footer={footer}>
      <Column gap="md">
        <KindChoice value={kind} onChange={(newKind) => router.setParams({ kind: newKind })} />
        <KindGuide kind={kind} />
      </Column>
      <Section title="No file yet? Use a template">
        <DownloadButtons label="Download a template" path={`/api/exports/${kind}/template`} />
      </Section>
      <PastImports />
    </Screen>
  );
}
