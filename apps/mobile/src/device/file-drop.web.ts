import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { SourcePhoto } from './photos/photo';
import type { PickedFile } from './pick-files';

/** Returns undefined for a file that the browser cannot decode as a picture. */
async function decodePhoto(file: File): Promise<SourcePhoto | undefined> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  try {
    await image.decode();
    return { uri: image.src, width: image.naturalWidth, height: image.naturalHeight };
  } catch {
    URL.revokeObjectURL(image.src);
    return undefined;
  }
}

async function toPickedFiles(files: File[]): Promise<PickedFile[]> {
  const pickedFiles: PickedFile[] = [];
  for (const file of files) {
    pickedFiles.push({
      name: file.name,
      byteCount: file.size,
      readBytes: () => file.arrayBuffer(),
      photo: file.type.startsWith('image/') ? await decodePhoto(file) : undefined,
    });
  }
  return pickedFiles;
}

export function useFileDrop(onDrop: (files: PickedFile[]) => void): boolean {
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);
  const reportFiles = useEffectEvent(onDrop);

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();

    function handleDragEvent(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Otherwise the browser leaves the app to show the file.
      event.preventDefault();
      // `relatedTarget` is the element that the pointer enters, and null when it leaves the window.
      setIsDragging(
        event.type === 'dragover' || (event.type === 'dragleave' && event.relatedTarget !== null),
      );
      if (event.type === 'drop')
        void toPickedFiles(Array.from(event.dataTransfer.files)).then((files) => reportFiles(files));
    }

    for (const type of ['dragover', 'dragleave', 'drop'] as const)
      window.addEventListener(type, handleDragEvent, { signal: controller.signal });
    return () => controller.abort();
  }, [isFocused]);

  return isDragging;
}
