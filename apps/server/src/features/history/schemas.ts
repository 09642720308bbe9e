import { REVERSED_PERIOD_MESSAGE, type Period } from '@fti/domain/reports/period';
import { MOVEMENT_TYPES } from '@fti/domain/rows/stock';
import { FINDING_KINDS } from '@fti/domain/wire/fleet';
import { MISSING_VALUE, MOVEMENT_TYPE_GROUPS, type MovementFilter } from '@fti/domain/wire/history';
import Joi from 'joi';
import {
  codeField,
  idField,
  localDateField,
  nameField,
  type FieldSchemas,
} from '../../infrastructure/http/fields';

/** An object schema that refuses a `from` later than its `to`. */
export const periodSchema = Joi.object().custom((period: Partial<Period>, helpers) =>
  period.from && period.to && period.from > period.to
    ? helpers.message({ custom: REVERSED_PERIOD_MESSAGE })
    : period,
);

export const movementFilterSchema = periodSchema.keys({
  from: localDateField.optional(),
  to: localDateField.optional(),
  location_id: idField.optional(),
  bin_id: idField.optional(),
  member_id: idField.optional(),
  product_id: idField.optional(),
  property_id: idField.allow(MISSING_VALUE).optional(),
  job_number: codeField.optional(),
  vendor: nameField.optional(),
  reason: nameField.optional(),
  type: Joi.valid(...MOVEMENT_TYPES, ...MOVEMENT_TYPE_GROUPS).optional(),
  finding: Joi.valid(...FINDING_KINDS).optional(),
} satisfies FieldSchemas<MovementFilter>);
