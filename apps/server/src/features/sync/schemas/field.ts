import type { CommandKind, CommandPayload } from '@fti/domain/commands/registry';
import { LIMITS } from '@fti/domain/primitives/limits';
import type { Timestamp } from '@fti/domain/primitives/time';
import Joi from 'joi';
import {
  barcodeField,
  codeField,
  createTextField,
  idField,
  idListField,
  localDateField,
  nameField,
  noteField,
  numberField,
  timestampField,
} from '../../../infrastructure/http/fields';

/**
 * A joi schema together with the type of the values that it passes, which joi's own types lose. `Value` is
 * invariant, so a field that accepts more or less than its payload type does not compile.
 */
export class Field<in out Value> {
  constructor(readonly schema: Joi.Schema) {}

  optional(): Field<Value | undefined> {
    return new Field(this.schema.optional());
  }

  nullable(): Field<Value | null> {
    return new Field(this.schema.allow(null));
  }

  /** An absent field passes as `value`. */
  withDefault(value: Value): Field<Value> {
    return new Field(this.schema.optional().default(value as Joi.BasicType));
  }
}

export type Fields<Shape> = { [Name in keyof Required<Shape>]: Field<Shape[Name]> };

/** The fields of every command in `Group`, so a forgotten command or field does not compile. */
export type PayloadSchemas<Group> = { [Kind in keyof Group & CommandKind]: Fields<CommandPayload<Kind>> };

export function toSchemaMap(fields: Record<string, { schema: Joi.Schema }>): Joi.SchemaMap {
  return Object.fromEntries(Object.entries(fields).map(([name, { schema }]) => [name, schema]));
}

/** The building blocks of payload schemas. */
export const field = {
  id: new Field<string>(idField),
  ids: new Field<string[]>(idListField),
  number: new Field<number>(numberField),
  boolean: new Field<boolean>(Joi.boolean()),
  timestamp: new Field<Timestamp>(timestampField),
  date: new Field<string>(localDateField),
  name: new Field<string>(nameField),
  code: new Field<string>(codeField),
  barcode: new Field<string>(barcodeField),
  note: new Field<string | null | undefined>(noteField),
  text: (maxLength: number): Field<string> => new Field(createTextField(maxLength)),
  oneOf: <Value extends string>(values: readonly Value[]): Field<NoInfer<Value>> =>
    new Field(Joi.valid(...values)),
  object: <Shape>(fields: Fields<Shape>): Field<Shape> => new Field(Joi.object(toSchemaMap(fields))),
  array: <Item>(item: Field<Item>, maxLength: number): Field<Item[]> =>
    new Field(Joi.array().max(maxLength).items(item.schema.optional())),
  list: <Item>(fields: NoInfer<Fields<Item>>, maxLength: number = LIMITS.linesPerCommand): Field<Item[]> =>
    new Field(
      Joi.array()
        .max(maxLength)
        .items(Joi.object(toSchemaMap(fields)).optional()),
    ),
};
