import { recordSetupEvent } from '@fti/domain/commands/templates/setup-progress';
import { countLabelsPerPage, LABEL_FORMAT_IDS, LABEL_FORMATS } from '@fti/domain/labels/label-formats';
import { MAX_LABEL_LOCATIONS, PART_LABEL_SCOPES, type LabelRequest } from '@fti/domain/wire/labels';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { WriteTransaction } from '../../infrastructure/db/transaction';
import { updateRows } from '../../infrastructure/db/update-rows';
import { sendDownload } from '../../infrastructure/http/download';
import { codeField, idListField } from '../../infrastructure/http/fields';
import { HttpError } from '../../infrastructure/http/http-error';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import { createBoundedQueue } from '../../infrastructure/runtime/bounded-queue';
import type { Services } from '../../infrastructure/services/services';
import { readLabels, type Label } from './read-labels';
import { renderLabels } from './render-labels';

const labelRequestSchema = Joi.object<LabelRequest>({
  location_ids: idListField.max(MAX_LABEL_LOCATIONS).message('Choose at most {{#limit}} locations'),
  shelf_code: codeField.allow(null).optional().default(null),
  includes_shelves: Joi.boolean(),
  parts: Joi.string().valid(...PART_LABEL_SCOPES),
  format: Joi.string().valid(...LABEL_FORMAT_IDS),
  start_position: Joi.number().integer().min(1).optional().default(1),
});

function buildTitle(labels: Label[]): string {
  const locationNames = Array.from(new Set(labels.map((label) => label.location_name)));
  return `Labels for ${locationNames.length === 1 ? locationNames[0] : `${locationNames.length} locations`}`;
}

async function recordLabelsPrinted(transaction: WriteTransaction): Promise<void> {
  await updateRows(transaction, (rows) => recordSetupEvent(rows, 'labels_printed_at', transaction.now));
}

export function registerLabelRoutes(app: FastifyInstance, { database }: Services): void {
  const enqueueRender = createBoundedQueue({ maxRunning: 2, maxWaiting: 8 });
  app.post<{ Body: LabelRequest }>(
    '/api/labels',
    { onRequest: createManagerHook(database), schema: { body: labelRequestSchema } },
    async ({ user, body: request }, reply) => {
      const format = LABEL_FORMATS[request.format];
      const startPosition = request.start_position;
      if (startPosition > countLabelsPerPage(format))
        throw new HttpError(400, 'invalid_request', `${format.name} has no label ${startPosition}`);
      const labels = await database.read(user, (transaction) => readLabels(transaction, request));
      const title = buildTitle(labels);
      const body = await enqueueRender(() => renderLabels(labels, { title, format, startPosition }));
      await database.write(user, recordLabelsPrinted);
      return sendDownload(reply, { title, format: 'pdf', body });
    },
  );
}
