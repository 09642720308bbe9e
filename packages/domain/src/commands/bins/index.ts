import { addBin } from './add-bin';
import { setBins } from './set-bins';

export const binCommands = { add_bin: addBin, set_bins: setBins };
