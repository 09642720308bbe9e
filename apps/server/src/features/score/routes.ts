import type { ScoreExplanation } from '@fti/domain/score/explanation';
import Joi from 'joi';
import { idField } from '../../infrastructure/http/fields';
import { HttpError } from '../../infrastructure/http/http-error';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { readScores } from './read-scores';

export const registerScoreRoutes: RouteGroup = (app, { database }) => {
  app.get<{ Params: { id: string } }>(
    '/api/locations/:id/score',
    { schema: { params: Joi.object({ id: idField }) } },
    async ({ user, params }): Promise<ScoreExplanation> => {
      const scores = await database.read(user, (transaction) => readScores(transaction, [params.id]));
      const explanation = scores.get(params.id);
      if (!explanation) throw new HttpError(404, 'not_found', 'That location is not available');
      return explanation;
    },
  );
};
