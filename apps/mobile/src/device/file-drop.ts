import type { PickedFile } from './pick-files';

/** Calls `onDrop` with the files that are dropped on the focused screen. Returns whether any are being dragged over it. */
export function useFileDrop(_onDrop: (files: PickedFile[]) => void): boolean {
  // A phone has no files to drag.
  return false;
}
