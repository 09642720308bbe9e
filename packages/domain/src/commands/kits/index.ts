import { createKit, removeKit, updateKit } from './edit-kit';

export const kitCommands = { create_kit: createKit, update_kit: updateKit, remove_kit: removeKit };
