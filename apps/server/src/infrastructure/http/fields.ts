import { ID_PATTERN } from '@fti/domain/primitives/ids';
import { LIMITS } from '@fti/domain/primitives/limits';
import { isLocalDate } from '@fti/domain/reports/period';
import Joi from 'joi';

// Field schemas for routes and commands. They check shape only; business rules are in @fti/domain.

/** Fields are required unless marked optional. Unknown fields are dropped, so a newer client still works. */
export const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  presence: 'required',
  stripUnknown: true,
  errors: { wrap: { label: false } },
};

/** Lower case only: ids are compared as text, and `Joi.string().uuid()` accepts other spellings. */
export const idField = Joi.string().pattern(ID_PATTERN).message('{{#label}} must be a lower-case UUID');

export const idListField = Joi.array().max(LIMITS.linesPerCommand).items(idField.optional());

/** Accepts ISO 8601 with a zone, and converts it to the UTC form that sorts as text. */
export const timestampField = Joi.string().custom((text: string, helpers) => {
  const epochMs = /^[12]\d{3}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:?\d\d)$/.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(epochMs) ? helpers.error('string.isoDate') : new Date(epochMs).toISOString();
});

export const localDateField = Joi.string().custom((text: string, helpers) =>
  isLocalDate(text) ? text : helpers.message({ custom: '{{#label}} must be a date such as 2027-01-31' }),
);

/** `strict` refuses numeric text. `unsafe` leaves the range to the domain, whose message suits users. */
export const numberField = Joi.number().strict().unsafe();

/** Allows the empty string. Refuses NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function createTextField(maxLength: number): Joi.StringSchema {
  return Joi.string()
    .allow('')
    .max(maxLength)
    .pattern(/[\0\p{Surrogate}]/u, { invert: true })
    .message('{{#label}} contains a character that cannot be saved');
}

export const nameField = createTextField(LIMITS.nameLength);
export const codeField = createTextField(LIMITS.codeLength);
export const barcodeField = createTextField(LIMITS.barcodeLength);
export const noteField = createTextField(LIMITS.noteLength).allow(null).optional();

/** One schema per field of `Shape`, so a forgotten field does not compile. */
export type FieldSchemas<Shape> = Record<keyof Shape, Joi.Schema>;
