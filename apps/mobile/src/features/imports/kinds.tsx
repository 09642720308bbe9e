import { formatCount } from '@fti/domain/primitives/text';
import { IMPORT_KIND_LABELS, IMPORT_KINDS, type ImportKind } from '@fti/domain/wire/import-fields';
import BookOpen from 'lucide-react-native/icons/book-open';
import Boxes from 'lucide-react-native/icons/boxes';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { Choice } from '@/ui/choice';
import type { Glyph } from '@/ui/icon';

export const KIND_GLYPHS: Record<ImportKind, Glyph> = {
  catalog: BookOpen,
  bins: Boxes,
  properties: House,
  jobs: CalendarDays,
};

const KIND_NOUNS: Record<ImportKind, [singular: string, plural: string]> = {
  catalog: ['part', 'parts'],
  bins: ['bin', 'bins'],
  properties: ['property', 'properties'],
  jobs: ['job', 'jobs'],
};

export function formatItemCount(count: number, kind: ImportKind): string {
  return formatCount(count, ...KIND_NOUNS[kind]);
}

export function KindChoice(props: { value: ImportKind; onChange: (kind: ImportKind) => void }): ReactNode {
  const options = IMPORT_KINDS.map((kind) => ({ value: kind, label: IMPORT_KIND_LABELS[kind] }));
  return <Choice label="What to import" layout="wrappingSegments" options={options} {...props} />;
}
