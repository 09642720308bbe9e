import type { ImportOptions, ImportPreview } from '@fti/domain/wire/imports';

export interface ReviewProps {
  preview: ImportPreview;
  /** The manager's latest choices. They are ahead of `preview.options` while a new preview is loading. */
  options: ImportOptions;
  onChangeOptions: (options: ImportOptions) => void;
}
