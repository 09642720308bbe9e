import { verifyLedger } from '../features/ledger/verify-ledger';
import { StartupError } from '../infrastructure/runtime/startup-error';
import type { Subcommand } from './subcommand';

export const verifyLedgerSubcommand: Subcommand = {
  summary:
    'Checks that each bin equals its movements and each transfer balances. Exits with status 1 if not.',
  options: {},
  async run(_options, { database }) {
    const problems = await verifyLedger(database);
    if (problems.length > 0) throw new StartupError(problems.join('\n'));
    return 'Every bin equals its movements, and every transfer balances.';
  },
};
