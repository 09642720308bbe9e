import type { CommandKind, CommandPayload } from '@fti/domain/commands/registry';
import type { FieldSchemas } from '../../http/fields';

/** The field schemas of every command in `Group`, so a forgotten command or field does not compile. */
export type PayloadSchemas<Group> = {
  [Kind in keyof Group & CommandKind]: FieldSchemas<CommandPayload<Kind>>;
};
