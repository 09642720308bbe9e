import type { Transaction } from '../db/transaction';
import { HttpError } from './http-error';

export function requireAdmin({ actor }: Transaction): void {
  if (!actor.isAdmin) throw new HttpError(403, 'forbidden', 'Only an admin can do this');
}
