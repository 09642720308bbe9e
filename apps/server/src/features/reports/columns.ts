import { toTimestamp, type Timestamp } from '@fti/domain/primitives/time';
import {
  DIMENSIONS,
  getRowName,
  listDimensions,
  listMeasures,
  type Dimension,
  type ReportColumn,
  type ReportName,
  type ReportRow,
} from '@fti/domain/reports/definitions';
import { MOVEMENT_TYPE_LABELS } from '@fti/domain/rows/stock';
import { Info } from 'luxon';
import type { SpreadsheetColumn } from '../../infrastructure/spreadsheets/spreadsheet';
import type { MovementRow } from './read-movement-rows';

const MS_PER_MINUTE = 60_000;
/** Time zones change their offset only on a quarter hour. */
const OFFSET_INTERVAL_MS = 15 * MS_PER_MINUTE;

const MONEY_FORMAT = '#,##0.00';
const TIME_COLUMN_WIDTH = 20;
const COLUMN_WIDTHS: Record<string, number> = {
  part: 48,
  property: 32,
  address: 40,
  vendor: 32,
  supplier: 32,
  document: 32,
  person: 24,
  note: 48,
  review_note: 48,
};

function buildColumn(
  key: string,
  header: string,
  kind: ReportColumn['kind'] = 'text',
): SpreadsheetColumn<ReportRow> {
  return {
    header,
    getValue: (row) => row[key] ?? null,
    width: COLUMN_WIDTHS[key],
    numberFormat: kind === 'money' ? MONEY_FORMAT : undefined,
  };
}

function listDimensionColumns(dimension: Dimension): SpreadsheetColumn<ReportRow>[] {
  const [nameColumn, ...detailColumns] = DIMENSIONS[dimension].columns;
  return [
    { ...buildColumn(nameColumn.key, nameColumn.label), getValue: (row) => getRowName(row, dimension) },
    ...detailColumns.map(({ key, label }) => buildColumn(key, label)),
  ];
}

/** `locationName` is that of a report for one location. It gets a column unless the rows name it already. */
export function listReportColumns(
  name: ReportName,
  groupBy: Dimension | undefined,
  locationName: string | undefined,
): SpreadsheetColumn<ReportRow>[] {
  const dimensions = listDimensions(name, groupBy);
  const addsLocation = locationName !== undefined && !dimensions.includes('location');
  return [
    ...(addsLocation ? [{ header: 'Location', getValue: () => locationName }] : []),
    ...dimensions.flatMap(listDimensionColumns),
    ...listMeasures(name, groupBy).map(({ key, label, kind }) => buildColumn(key, label, kind)),
  ];
}

/** Formats as "2027-01-31 23:30:00". An offset lookup is slow, so consecutive times share the last one. */
function createLocalTimeFormatter(timeZone: string): (timestamp: Timestamp) => string {
  const zone = Info.normalizeZone(timeZone);
  let cached = { intervalIndex: NaN, offsetMs: 0 };
  return (timestamp) => {
    const epochMs = Date.parse(timestamp);
    const intervalIndex = Math.floor(epochMs / OFFSET_INTERVAL_MS);
    if (intervalIndex !== cached.intervalIndex)
      cached = { intervalIndex, offsetMs: zone.offset(epochMs) * MS_PER_MINUTE };
    return toTimestamp(epochMs + cached.offsetMs).replace(/T(.{8}).*/, ' $1');
  };
}

export function listMovementColumns(timeZone: string): SpreadsheetColumn<MovementRow>[] {
  const buildTimeColumn = (
    key: 'occurred_at' | 'received_at',
    header: string,
  ): SpreadsheetColumn<MovementRow> => {
    const formatLocalTime = createLocalTimeFormatter(timeZone);
    return {
      header,
      getValue: (row) => formatLocalTime(row[key]),
      width: TIME_COLUMN_WIDTH,
      isLocalTime: true,
    };
  };
  return [
    buildTimeColumn('occurred_at', 'Happened'),
    { header: 'Type', getValue: (row) => MOVEMENT_TYPE_LABELS[row.type] },
    buildColumn('location', 'Location'),
    buildColumn('shelf', 'Shelf'),
    ...listDimensionColumns('part'),
    buildColumn('quantity', 'Quantity'),
    buildColumn('unit_cost', 'Unit cost'),
    buildColumn('value', 'Value', 'money'),
    buildColumn('person', 'Person'),
    buildColumn('property', 'Property'),
    buildColumn('job_number', 'Job number'),
    buildColumn('reason', 'Reason'),
    buildColumn('note', 'Note'),
    buildColumn('review_note', 'Review note'),
    buildTimeColumn('received_at', 'Synced'),
  ];
}
