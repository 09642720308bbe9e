import { basename } from 'node:path';
import type { DocumentFormat } from '@fti/domain/receipts/document-file';
import { createJobCaller } from '../../infrastructure/db/transaction';
import type { Services } from '../../infrastructure/services/services';
import { listPhotoFileNames, listSourcePaths, type PhotoKey } from './photo-files';

type ReceiptPhoto = PhotoKey & DocumentFormat & { is_photo_missing: boolean };

// A receipt that was retaken since the comparison no longer matches.
const UPDATE_SQL = `
  update receipts set version = $2, is_photo_missing = photo.is_photo_missing
  from json_to_recordset($1) photo (receipt_id uuid, photo_id uuid, is_photo_missing boolean)
  where (receipts.id, receipts.photo_id) = (photo.receipt_id, photo.photo_id)`;

/** Brings `is_photo_missing` of an organization's receipts up to date. Returns the number of missing photos. */
async function flagMissingPhotos({ config, database }: Services, orgId: string): Promise<number> {
  const caller = createJobCaller(orgId);
  // A file is written before its receipt, so reading the receipts first never takes a new photo for a missing one.
  const photos = await database.read(caller, (transaction) =>
    transaction.query<ReceiptPhoto>(
      'select org_id, id as receipt_id, photo_id, is_pdf, page_count, is_photo_missing from receipts',
    ),
  );
  const fileNames = await listPhotoFileNames(config, orgId);
  const isMissing = (photo: ReceiptPhoto): boolean =>
    listSourcePaths(config, photo, photo).some((path) => !fileNames.has(basename(path)));
  const changes = photos
    .filter((photo) => photo.is_photo_missing !== isMissing(photo))
    .map((photo) => ({ ...photo, is_photo_missing: !photo.is_photo_missing }));
  if (changes.length > 0) {
    await database.write(caller, (transaction) =>
      transaction.query(UPDATE_SQL, [JSON.stringify(changes), transaction.writeVersion]),
    );
  }
  return photos.filter(isMissing).length;
}

/** Compares every receipt with `DATA_DIR`. A phone that pulls a flagged receipt sends its photo again. */
export async function checkPhotoFiles(
  services: Services,
  log: { error(message: string): void },
): Promise<void> {
  const organizations = await services.database.runAsOwner((connection) =>
    connection.query<{ id: string }>('select id from organizations'),
  );
  for (const { id } of organizations) {
    try {
      const missingCount = await flagMissingPhotos(services, id);
      if (missingCount === 0) continue;
      log.error(
        `DATA_DIR (${services.config.dataDirectory}) lacks ${missingCount} receipt photos of organization ${id}. ` +
          'Phones will resend the recent ones. Keep DATA_DIR on a persistent disk, and copy the rest from a backup.',
      );
    } catch (error) {
      log.error(`Cannot check the receipt photos of organization ${id} in DATA_DIR: ${String(error)}`);
    }
  }
}
