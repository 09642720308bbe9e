import { formatCount } from '@fti/domain/primitives/text';
import { EXPORT_KINDS, IMPORT_KIND_LABELS, type ExportKind } from '@fti/domain/wire/import-fields';
import { MAX_XLSX_EXPORT_ROWS } from '@fti/domain/wire/spreadsheets';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { DownloadButtons } from './download-buttons';
import { formatItemCount, KIND_GLYPHS } from './kinds';

const EXPORTS = {
  catalog: { table: 'products', contents: 'SKU, name, barcode, unit, cost and supplier of every part.' },
  bins: { table: 'bins', contents: 'Every shelf of every location, with quantities and levels.' },
  properties: { table: 'properties', contents: 'The label and address of every property.' },
} as const;

function ExportPanel({ kind }: { kind: ExportKind }): ReactNode {
  const { table, contents } = EXPORTS[kind];
  const rowCount = useSnapshot()
    .listRows(table)
    .filter((row) => !row.archived).length;
  return (
    <Panel>
      <Row wrap justify="space-between">
        <Row gap="md">
          <Icon glyph={KIND_GLYPHS[kind]} color="accent" />
          <Text variant="heading" role="heading" aria-level={2}>
            {IMPORT_KIND_LABELS[kind]}
          </Text>
        </Row>
        <Badge label={formatItemCount(rowCount, kind)} />
      </Row>
      <Text variant="detail" color="muted">
        {contents}
      </Text>
      <DownloadButtons label={`Export ${kind}`} path={`/api/exports/${kind}`} />
    </Panel>
  );
}

export function ExportScreen(): ReactNode {
  return (
    <Screen title="Export" subtitle="Edit a file, then import it again">
      <Column gap="md">
        {EXPORT_KINDS.map((kind) => (
          <ExportPanel key={kind} kind={kind} />
        ))}
        <Text variant="detail" color="muted">
          Archived records are left out. An Excel file holds up to {formatCount(MAX_XLSX_EXPORT_ROWS, 'row')}{' '}
          and keeps leading zeros when you open it. CSV has no limit.
        </Text>
      </Column>
    </Screen>
  );
}
