import Joi from 'joi';
import { idField } from './fields';

/** A route whose path has an `:id` parameter. */
export interface IdRoute {
  Params: { id: string };
}

export const idParamsSchema = Joi.object({ id: idField });
