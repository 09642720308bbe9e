import type { CommandEnvelope } from '@fti/domain/commands/command-context';
import type { Command, CommandKind } from '@fti/domain/commands/registry';
import { Rejection } from '@fti/domain/decision/rejection';
import type { CountAnswer, DeclinedCount } from '@fti/domain/ledger/already-counted';
import { LIMITS } from '@fti/domain/primitives/limits';
import { UNDELIVERED_KIND } from '@fti/domain/wire/sync';
import Joi from 'joi';
import { idField, VALIDATION_OPTIONS } from '../../infrastructure/http/fields';
import { barcodeSchemas } from './schemas/barcodes';
import { billingSchemas } from './schemas/billing';
import { binSchemas } from './schemas/bins';
import { catalogSchemas } from './schemas/catalog';
import { correctionSchemas } from './schemas/corrections';
import { countSchemas } from './schemas/counts';
import { field, toSchemaMap, type Fields, type PayloadSchemas } from './schemas/field';
import { handoverSchemas } from './schemas/handovers';
import { jobSchemas } from './schemas/jobs';
import { kitSchemas } from './schemas/kits';
import { locationSchemas } from './schemas/locations';
import { orderSchemas } from './schemas/orders';
import { receiptSchemas } from './schemas/receipts';
import { requestSchemas } from './schemas/requests';
import { returnSchemas } from './schemas/returns';
import { reviewSchemas } from './schemas/reviews';
import { stockSchemas } from './schemas/stock';
import { supplierSchemas } from './schemas/suppliers';
import { templateSchemas } from './schemas/templates';
import { transferSchemas } from './schemas/transfers';

const payloadSchemas: PayloadSchemas<Record<CommandKind, unknown>> = {
  ...barcodeSchemas,
  ...billingSchemas,
  ...binSchemas,
  ...catalogSchemas,
  ...correctionSchemas,
  ...countSchemas,
  ...handoverSchemas,
  ...jobSchemas,
  ...kitSchemas,
  ...locationSchemas,
  ...orderSchemas,
  ...receiptSchemas,
  ...requestSchemas,
  ...returnSchemas,
  ...reviewSchemas,
  ...stockSchemas,
  ...supplierSchemas,
  ...templateSchemas,
  ...transferSchemas,
  apply_rejection: { rejected_client_id: field.id },
  discard_rejection: { rejected_client_id: field.id },
};

const envelopeFields: Fields<CommandEnvelope> = {
  client_id: field.id,
  occurred_at: field.timestamp,
  not_before: field.timestamp.optional(),
  replaces_client_id: field.id.optional(),
  withheld_bin_ids: field.ids.optional(),
  description: field.text(LIMITS.noteLength).optional(),
  already_counted: field
    .list<CountAnswer>({
      count_line_id: field.id.nullable(),
      bin_id: field.id,
      counted_at: field.timestamp,
      movement_bin_id: field.id.optional(),
    })
    .optional(),
  already_counted_line_ids: field.ids.optional(),
  not_counted: field.list<DeclinedCount>({ bin_id: field.id, counted_at: field.timestamp }).optional(),
};

export const commandSchemas = new Map(
  Object.entries(payloadSchemas).map(([kind, fields]) => [
    kind,
    Joi.object<Command, false, object>({
      kind: Joi.valid(kind),
      ...toSchemaMap({ ...envelopeFields, ...fields }),
    }).prefs(VALIDATION_OPTIONS),
  ]),
);

const envelopeSchema = Joi.object<CommandEnvelope, false, object>(toSchemaMap(envelopeFields)).prefs(
  VALIDATION_OPTIONS,
);
const UNDELIVERED = new Rejection('undelivered', 'The server failed each time this change was sent');

export type ParsedCommand =
  | { clientId: string; command: Command; envelope?: undefined }
  | {
      clientId: string | null;
      command?: undefined;
      /** Set for an undelivered command. */
      envelope?: CommandEnvelope;
      rejection: Rejection;
      input: unknown;
    };

export function parseCommand(input: unknown): ParsedCommand {
  const { kind, client_id: clientId } = (input ?? {}) as { kind?: string; client_id?: string };
  const report = kind === UNDELIVERED_KIND ? envelopeSchema.validate(input) : undefined;
  if (report && !report.error)
    return { clientId: report.value.client_id, envelope: report.value, rejection: UNDELIVERED, input };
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
