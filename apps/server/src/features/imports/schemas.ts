import { TEXT_ENCODINGS } from '@fti/domain/wire/import-encodings';
import { FIELD_LABELS, IDENTITY_FIELDS, IMPORT_KINDS, NUMBER_FIELDS } from '@fti/domain/wire/import-fields';
import { COST_RULES, SHELF_ANSWERS, UNIT_FACTOR_RANGE } from '@fti/domain/wire/import-questions';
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

const shelfAnswerField = Joi.string().valid(...SHELF_ANSWERS);

/** Answers keyed by row number. The size of a request limits how many there are. */
function createAnswersField(answerField: Joi.Schema): Joi.Schema {
  return Joi.object()
    .pattern(/^\d{1,6}$/, answerField)
    .optional();
}

export const importOptionsSchema = Joi.object({
  kind: importKindField,
  encoding: Joi.string()
    .valid(...TEXT_ENCODINGS)
    .optional(),
  sheet_index: indexField.optional(),
  header_row: indexField.max(IMPORT_LIMITS.headerRows).optional(),
  sources: Joi.object(Object.fromEntries(sourceFields)).optional(),
  decimal_marks: Joi.object(Object.fromEntries(decimalMarkFields)).optional(),
  create_locations: Joi.boolean().optional(),
  shelf_rule: shelfAnswerField.optional(),
  shelf_answers: createAnswersField(shelfAnswerField),
  unit_answers: createAnswersField(Joi.number().min(UNIT_FACTOR_RANGE.min).max(UNIT_FACTOR_RANGE.max)),
  cost_rule: Joi.string()
    .valid(...COST_RULES)
    .optional(),
  cost_answers: createAnswersField(indexField),
} satisfies FieldSchemas<ImportOptions>);
