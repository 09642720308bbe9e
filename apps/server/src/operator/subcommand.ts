import { parseArgs } from 'node:util';
import type { Clock } from '@fti/domain/primitives/time';
import Joi from 'joi';
import type { Database } from '../infrastructure/db/database';
import { VALIDATION_OPTIONS } from '../infrastructure/http/fields';
import { StartupError } from '../infrastructure/runtime/startup-error';

export interface OptionDefinition {
  description: string;
  /** The option is required unless its schema is optional. */
  schema: Joi.Schema;
}

export interface Subcommand<Options = unknown> {
  summary: string;
  options: Record<keyof Options, OptionDefinition>;
  /** Runs on a migrated database. Returns the text to print, or throws a `StartupError` to exit with status 1. */
  run(options: Options, services: { database: Database; clock: Clock }): Promise<string>;
}

export function formatUsage(name: string, { summary, options }: Subcommand): string {
  const optionLines = Object.entries<OptionDefinition>(options).map(
    ([option, { description }]) => `  --${option.padEnd(14)}${description}`,
  );
  return [`npm run admin -- ${name}`, `  ${summary}`, ...optionLines].join('\n');
}

/** Returns the validated options, or throws a `StartupError` that names each bad one and gives the usage. */
export function parseOptions(name: string, subcommand: Subcommand, args: string[]): unknown {
  const definitions = Object.entries<OptionDefinition>(subcommand.options);
  const options = Object.fromEntries(definitions.map(([option]) => [option, { type: 'string' } as const]));
  const schema = Joi.object(Object.fromEntries(definitions.map(([option, { schema }]) => [option, schema])));
  try {
    const { values } = parseArgs({ args, options });
    return Joi.attempt(values, schema, {
      ...VALIDATION_OPTIONS,
      abortEarly: false,
      errors: { label: false },
    });
  } catch (error) {
    const messages = Joi.isError(error)
      ? error.details.map(({ path, message }) => `--${path.join()}: ${message}`)
      : [(error as Error).message];
    throw new StartupError(`${messages.join('\n')}\n\n${formatUsage(name, subcommand)}`, { cause: error });
  }
}
