import { FIELD_LABELS, IDENTITY_FIELDS, IMPORT_KINDS, NUMBER_FIELDS } from '@fti/domain/wire/import-fields';
import { IMPORT_LIMITS, type ImportOptions } from '@fti/domain/wire/imports';
import Joi from 'joi';
import { nameField, type FieldSchemas } from '../../infrastructure/http/fields';

export const importKindField = Joi.string().valid(...IMPORT_KINDS);

const indexField = Joi.number().integer().min(0);
const columnSourceField = Joi.object({ column_index: indexField.less(IMPORT_LIMITS.columns) });
const sourceField = Joi.alternatives(columnSourceField, Joi.object({ value: nameField }));

const sourceFields = Object.keys(FIELD_LABELS).map((field): [string, Joi.Schema] => {
  const isIdentity = IDENTITY_FIELDS.some((identityField) => identityField === field);
  return [field, (isIdentity ? columnSourceField : sourceField).allow(null).optional()];
});
const decimalMarkFields = NUMBER_FIELDS.map((field): [string, Joi.Schema] => [
  field,
  Joi.string().valid('.', ',').optional(),
]);

export const importOptionsSchema = Joi.object({
  kind: importKindField,
  sheet_index: indexField.optional(),
  header_row: indexField.max(IMPORT_LIMITS.headerRows).optional(),
  sources: Joi.object(Object.fromEntries(sourceFields)).optional(),
  decimal_marks: Joi.object(Object.fromEntries(decimalMarkFields)).optional(),
  create_locations: Joi.boolean().optional(),
} satisfies FieldSchemas<ImportOptions>);
