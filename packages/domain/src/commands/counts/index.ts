import { count } from './count';

export const countCommands = { count };
