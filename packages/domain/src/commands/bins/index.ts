import { addBin } from './add-bin';
import { archiveBin } from './archive-bin';
import { moveBin } from './move-bin';
import { setBinLevels } from './set-bin-levels';
import { setBins } from './set-bins';

export const binCommands = {
  add_bin: addBin,
  archive_bin: archiveBin,
  move_bin: moveBin,
  set_bin_levels: setBinLevels,
  set_bins: setBins,
};
