import { cleanText, type Sheet } from '@fti/domain/imports/cells';
import { IMPORT_LIMITS } from '@fti/domain/wire/imports';
import readExcelFile from 'read-excel-file/node';
import { UnreadableFileError } from './unreadable-file-error';

const DIRECTORY_ENTRY_SIGNATURE = Buffer.from('PK\x01\x02');
const DIRECTORY_END_SIGNATURE = Buffer.from('PK\x05\x06');
const DIRECTORY_START_OFFSET = 16;
const UNPACKED_SIZE_OFFSET = 24;
const ZIP64_PLACEHOLDER = 0xffffffff;

/**
 * Sums the sizes that the ZIP central directory declares, because read-excel-file unpacks without a limit. An
 * archive that understates them is stopped by the memory limit of the preview process.
 */
function sumUnpackedBytes(archive: Buffer): number {
  const directoryStart = archive.readUInt32LE(
    archive.lastIndexOf(DIRECTORY_END_SIGNATURE) + DIRECTORY_START_OFFSET,
  );
  let byteCount = 0;
  let entryStart = archive.indexOf(DIRECTORY_ENTRY_SIGNATURE, directoryStart);
  while (entryStart >= 0) {
    const entryByteCount = archive.readUInt32LE(entryStart + UNPACKED_SIZE_OFFSET);
    if (entryByteCount !== ZIP64_PLACEHOLDER) byteCount += entryByteCount;
    entryStart = archive.indexOf(DIRECTORY_ENTRY_SIGNATURE, entryStart + UNPACKED_SIZE_OFFSET);
  }
  return byteCount;
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    if (sumUnpackedBytes(bytes) > IMPORT_LIMITS.unpackedMegabytes * 1024 * 1024) {
      throw new UnreadableFileError(
        `This workbook unpacks to more than ${IMPORT_LIMITS.unpackedMegabytes} MB. Save the sheet as CSV instead.`,
      );
    }
    const sheets = await readExcelFile(bytes);
    return sheets.map(({ sheet, data }) => ({ name: cleanText(sheet), rows: data }));
  } catch (error) {
    if (error instanceof UnreadableFileError) throw error;
    throw new UnreadableFileError(
      'This file is damaged, or is not an XLSX workbook. Save it again as XLSX or CSV.',
      { cause: error },
    );
  }
}
