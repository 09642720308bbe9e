import { adjust } from './adjust';
import { issue } from './issue';

export const stockCommands = { issue, adjust };
