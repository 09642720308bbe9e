import type { FastifyRequest } from 'fastify';
import type { Database } from '../db/database';
import { HttpError } from './http-error';

/** Returns an `onRequest` hook that refuses anyone who is not a manager now, before the body is read. */
export function createManagerHook(database: Database): (request: FastifyRequest) => Promise<void> {
  return ({ user }) =>
    database.read(user, async ({ actor }) => {
      if (actor.role !== 'manager') throw new HttpError(403, 'forbidden', 'Only a manager can do this');
    });
}
