import Joi from 'joi';
import { idField } from './fields';

/** A route whose path has an `:id` parameter. */
export interface IdRoute {
  Params: { id: string };
}

/** The id can come from a mistyped link, so the error is worded for the user. */
export const idParamsSchema = Joi.object({ id: idField.error(() => new Error('That link is not valid')) });
