import type { ChoiceOption } from '@/ui/choice';

export type ArchiveView = 'active' | 'archived';

export const ARCHIVE_VIEW_OPTIONS: ChoiceOption<ArchiveView>[] = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
];
