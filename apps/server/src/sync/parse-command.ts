import { Rejection } from '@fti/domain/commands/definition';
import type { Command, CommandEnvelope, CommandKind } from '@fti/domain/commands/registry';
import Joi from 'joi';
import { idField, timestampField, VALIDATION_OPTIONS, type FieldSchemas } from '../http/fields';
import { barcodeSchemas } from './schemas/barcodes';
import { binSchemas } from './schemas/bins';
import { catalogSchemas } from './schemas/catalog';
import { correctionSchemas } from './schemas/corrections';
import { countSchemas } from './schemas/counts';
import { locationSchemas } from './schemas/locations';
import { orderSchemas } from './schemas/orders';
import type { PayloadSchemas } from './schemas/payload-schemas';
import { receiptSchemas } from './schemas/receipts';
import { reviewSchemas } from './schemas/reviews';
import { stockSchemas } from './schemas/stock';
import { supplierSchemas } from './schemas/suppliers';
import { templateSchemas } from './schemas/templates';
import { transferSchemas } from './schemas/transfers';

const payloadSchemas: PayloadSchemas<Record<CommandKind, unknown>> = {
  ...barcodeSchemas,
  ...binSchemas,
  ...catalogSchemas,
  ...correctionSchemas,
  ...countSchemas,
  ...locationSchemas,
  ...orderSchemas,
  ...receiptSchemas,
  ...reviewSchemas,
  ...stockSchemas,
  ...supplierSchemas,
  ...templateSchemas,
  ...transferSchemas,
  apply_rejection: { rejected_client_id: idField },
  discard_rejection: { rejected_client_id: idField },
};

const envelopeFields: FieldSchemas<CommandEnvelope> = {
  client_id: idField,
  occurred_at: timestampField,
  not_before: timestampField.optional(),
  replaces_client_id: idField.optional(),
};

export const commandSchemas = new Map(
  Object.entries(payloadSchemas).map(([kind, fields]) => [
    kind,
    Joi.object<Command, false, object>({ kind: Joi.valid(kind), ...envelopeFields, ...fields }).prefs(
      VALIDATION_OPTIONS,
    ),
  ]),
);

export type ParsedCommand =
  | { clientId: string; command: Command }
  | { clientId: string | null; command?: undefined; rejection: Rejection; input: unknown };

export function parseCommand(input: unknown): ParsedCommand {
  const { kind, client_id: clientId } = (input ?? {}) as { kind?: string; client_id?: string };
  const result = commandSchemas.get(kind ?? '')?.validate(input);
  if (result && !result.error) return { clientId: result.value.client_id, command: result.value };
  return {
    clientId: clientId === undefined || idField.validate(clientId).error ? null : clientId,
    rejection: new Rejection(
      'invalid',
      result?.error?.message ?? 'The server does not know this kind of change',
    ),
    input,
  };
}
