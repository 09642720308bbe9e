import { uploadPhoto } from '../../support/receipts';
import { ADMINS } from '../support/callers';

const statusRow = {
  allowed: ADMINS,
  isolated: ['otherOrganization'],
  async build({ technician, vanId }) {
    const { receipt_id } = (await uploadPhoto(technician, { location_id: vanId })).upload;
    await technician.server.query(
      "update receipts set is_photo_missing = true, status = 'failed', reading_updated_at = '2020-01-01' where id = $1",
      [receipt_id],
    );
    return {};
  },
};

export const routes = { 'GET /api/server-status': statusRow, 'GET /api/lost-photos': statusRow };
