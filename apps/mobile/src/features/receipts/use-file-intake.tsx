import { formatCount } from '@fti/domain/primitives/text';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient } from '@/data/hooks/use-client';
import { useFileDrop } from '@/device/file-drop';
import { pickPdfs, type PickedFile } from '@/device/pick-files';
import { ErrorNotice, Notice } from '@/ui/notice';
import { useShowToast } from '@/ui/toast';
import { readChosenFiles, SendFilesSheet, type ChosenFile, type UploadFields } from './send-files-sheet';

interface FileIntake {
  choosePdfs: () => void;
  /** The drop hint, a failure and the sheet that sends the files. It goes in the screen's footer. */
  element: ReactNode;
}

/** Lets a screen take PDFs from the file picker, and any documents that are dropped on it. */
export function useFileIntake(fields: UploadFields, onSent: (receiptIds: string[]) => void): FileIntake {
  const { platform } = useClient();
  const showToast = useShowToast();
  const [files, setFiles] = useState<ChosenFile[]>([]);
  const addFiles = useAction(async (droppedFiles?: PickedFile[]) => {
    const newFiles = await readChosenFiles(droppedFiles ?? (await pickPdfs()), () => platform.generateId());
    setFiles((currentFiles) => [...currentFiles, ...newFiles]);
  });
  const isDragging = useFileDrop(addFiles.run);

  function finishSending(receiptIds: string[]): void {
    setFiles([]);
    if (receiptIds.length > 1) showToast({ message: `Added ${formatCount(receiptIds.length, 'document')}` });
    onSent(receiptIds);
  }

  const element = (
    <>
      {isDragging && <Notice tone="accent" title="Drop PDFs or photos to send them" />}
      <ErrorNotice message={addFiles.error && "Couldn't open those files. Try again."} />
      {files.length > 0 && (
        <SendFilesSheet files={files} fields={fields} onSent={finishSending} onClose={() => setFiles([])} />
      )}
    </>
  );
  return { choosePdfs: () => addFiles.run(), element };
}
