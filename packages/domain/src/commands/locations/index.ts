import { createLocation } from './create-location';
import { updateLocation } from './update-location';

export const locationCommands = { create_location: createLocation, update_location: updateLocation };
