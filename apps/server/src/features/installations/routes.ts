import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { barcodeField, codeField, idField } from '../../infrastructure/http/fields';
import type { Services } from '../../infrastructure/services/services';
import { readInstallationPage, type InstallationQuery } from './read-installations';

const querySchema = Joi.object<InstallationQuery>({
  property_id: idField.optional(),
  job_number: codeField.optional(),
  serial_number: barcodeField.optional(),
  missing: Joi.valid('serial_numbers').optional(),
  before: idField.optional(),
}).xor('property_id', 'job_number', 'serial_number', 'missing');

/** What was installed at a property, on a job or with a serial number. */
export function registerInstallationRoutes(app: FastifyInstance, { database }: Services): void {
  app.get<{ Querystring: InstallationQuery }>(
    '/api/installations',
    { schema: { querystring: querySchema } },
    ({ user, query }) => database.read(user, (transaction) => readInstallationPage(transaction, query)),
  );
}
