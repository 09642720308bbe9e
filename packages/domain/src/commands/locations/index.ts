import { archiveLocation } from './archive-location';
import { createLocation } from './create-location';
import { restoreLocation } from './restore-location';
import { updateLocation } from './update-location';

export const locationCommands = {
  create_location: createLocation,
  update_location: updateLocation,
  archive_location: archiveLocation,
  restore_location: restoreLocation,
};
