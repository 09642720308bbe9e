import { normalizeJobNumber } from '@fti/domain/jobs/job';
import { LIMITS } from '@fti/domain/primitives/limits';
import Joi from 'joi';
import { codeField, createTextField, nameField, type FieldSchemas } from '../../infrastructure/http/fields';
import { HttpError } from '../../infrastructure/http/http-error';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { putJob, type PutJobRequest } from './put-job';
import { readApiJob } from './read-api-job';

const JOB_PATH = '/api/v1/jobs/:number';
const MAX_TECHNICIAN_COUNT = 50;

interface JobRoute {
  Params: { number: string };
}

const paramsSchema = Joi.object({ number: codeField });

const putJobFields: FieldSchemas<PutJobRequest> = {
  customer: nameField.allow(null).optional(),
  address: nameField.allow(null).optional(),
  scheduled_date: codeField.allow(null).optional(),
  technician_emails: Joi.array()
    .single()
    .max(MAX_TECHNICIAN_COUNT)
    .items(createTextField(LIMITS.noteLength).optional())
    .allow(null)
    .optional(),
};

function requireJobNumber(text: string): string {
  const jobNumber = normalizeJobNumber(text);
  if (jobNumber === null) throw new HttpError(400, 'invalid_request', 'The job number is blank');
  return jobNumber;
}

export const registerApiJobRoutes: RouteGroup = (app, { database }) => {
  const onRequest = createManagerHook(database);

  app.get<JobRoute>(
    JOB_PATH,
    { onRequest, schema: { summary: 'Reads a job and its parts', params: paramsSchema } },
    async ({ user, params }) => {
      const jobNumber = requireJobNumber(params.number);
      const job = await database.read(user, (transaction) => readApiJob(transaction, jobNumber));
      if (!job) throw new HttpError(404, 'not_found', 'That job was not found');
      return job;
    },
  );

  app.put<JobRoute & { Body: PutJobRequest }>(
    JOB_PATH,
    {
      onRequest,
      schema: { summary: 'Creates or updates a job', params: paramsSchema, body: Joi.object(putJobFields) },
    },
    async ({ user, params, body }) => {
      const jobNumber = requireJobNumber(params.number);
      const unknownEmails = await putJob(database, user, jobNumber, body);
      const job = await database.read(user, (transaction) => readApiJob(transaction, jobNumber));
      return { ...job, unknown_technician_emails: unknownEmails };
    },
  );
};
