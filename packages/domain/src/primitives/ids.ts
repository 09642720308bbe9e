import { parse as parseUuid, v3 as uuidV3, v5 as uuidV5 } from 'uuid';

/** A lower-case UUID. */
export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const ID_NAMESPACE = parseUuid('6f1d2c0e-8a53-4b7e-9c41-d25e7b0a93f8');

/** Returns the same UUID for the same `parts` on every device and on the server. */
export function deriveId(...parts: (string | number)[]): string {
  return uuidV5(JSON.stringify(parts), ID_NAMESPACE);
}

export function deriveBinId(locationId: string, code: string, productId: string): string {
  return deriveId('bin', locationId, code, productId);
}

/** A version 3 UUID, because `derive_job_id` computes the same in PostgreSQL, which has MD5 and no SHA-1. */
export function deriveJobId(jobNumber: string): string {
  return uuidV3(jobNumber, ID_NAMESPACE);
}
