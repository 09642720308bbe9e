import { fileURLToPath } from 'node:url';
import { systemClock } from '@fti/domain/primitives/time';
import Joi from 'joi';
import { openDatabase } from './src/infrastructure/db/database';
import { migrateDatabase } from './src/infrastructure/db/migrate';
import { parseSettings } from './src/infrastructure/runtime/config';
import { runEntryPoint, StartupError } from './src/infrastructure/runtime/startup-error';
import { createOrganization } from './src/operator/create-organization';
import { finishRestore } from './src/operator/finish-restore';
import { inviteAdmin } from './src/operator/invite-admin';
import { formatUsage, parseOptions, type Subcommand } from './src/operator/subcommand';
import { verifyLedgerSubcommand } from './src/operator/verify-ledger';

const SUBCOMMANDS = new Map<string, Subcommand>([
  ['create-organization', createOrganization],
  ['invite-admin', inviteAdmin],
  ['verify-ledger', verifyLedgerSubcommand],
  ['finish-restore', finishRestore],
]);

const USAGE = [
  'Each command migrates the database in DATABASE_URL first.',
  ...Array.from(SUBCOMMANDS, ([name, subcommand]) => formatUsage(name, subcommand)),
].join('\n\n');

const settingsSchema = Joi.object<{ DATABASE_URL: string }>({ DATABASE_URL: Joi.string().required() });

/** Returns the text to print. */
async function runSubcommand([name = '', ...args]: string[]): Promise<string> {
  if ([name, ...args].includes('--help')) return USAGE;
  const subcommand = SUBCOMMANDS.get(name);
  if (!subcommand)
    throw new StartupError(`${name ? `Unknown command "${name}".` : 'Name a command.'} ${USAGE}`);
  const options = parseOptions(name, subcommand, args);
  const { DATABASE_URL } = parseSettings(settingsSchema, process.env);
  await migrateDatabase(DATABASE_URL, fileURLToPath(new URL('migrations', import.meta.url)));
  const database = await openDatabase(DATABASE_URL, systemClock);
  return subcommand.run(options, { database, clock: systemClock }).finally(() => database.close());
}

await runEntryPoint(async () => console.log(await runSubcommand(process.argv.slice(2))));
