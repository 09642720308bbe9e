import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { Webhook } from '@fti/domain/wire/integrations';
import { Webhook as Signer } from 'standardwebhooks';
import {
  lookUpPublicHost,
  PRIVATE_ADDRESS_MESSAGE,
  PrivateAddressError,
  validateWebhookUrl,
} from './webhook-address';

export const WEBHOOK_TIMEOUT_MS = 15_000;

const FAILURES_BY_CODE: Record<string, string> = {
  ABORT_ERR: `No answer in ${WEBHOOK_TIMEOUT_MS / 1000} seconds`,
  EAI_AGAIN: 'The host name was not found',
  ECONNREFUSED: 'The connection was refused',
  ECONNRESET: 'The connection was closed',
  ENOTFOUND: 'The host name was not found',
};

export interface WebhookMessage {
  id: string;
  sentAt: Date;
  body: string;
}

export interface AttemptResult {
  /** Absent when there was no answer. */
  statusCode?: number;
  /** For the delivery log. It holds nothing of the answer's body or headers. */
  outcome: string;
}

function describeFailure(error: NodeJS.ErrnoException): string {
  if (error instanceof PrivateAddressError) return PRIVATE_ADDRESS_MESSAGE;
  return FAILURES_BY_CODE[error.code ?? ''] ?? `The connection failed (${error.code ?? error.name})`;
}

/** Posts `message`, signed as the Standard Webhooks specification says. It follows no redirect, and never throws. */
export async function sendWebhook(
  { url, secret }: Pick<Webhook, 'url' | 'secret'>,
  { id, sentAt, body }: WebhookMessage,
  allowsPrivate: boolean,
): Promise<AttemptResult> {
  // The setting may have changed since the address was saved.
  const refusal = validateWebhookUrl(url, allowsPrivate);
  if (refusal) return { outcome: refusal };
  try {
    const request = (new URL(url).protocol === 'https:' ? https : http).request(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'user-agent': 'FieldTechnicianInventory',
        'webhook-id': id,
        'webhook-timestamp': Math.floor(sentAt.getTime() / 1000),
        'webhook-signature': new Signer(secret).sign(id, sentAt, body),
      },
      // A pooled socket would skip `lookup`.
      agent: false,
      lookup: allowsPrivate ? undefined : lookUpPublicHost,
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    });
    const [{ statusCode = 0 }] = (await once(request.end(body), 'response')) as [IncomingMessage];
    request.on('error', () => undefined).destroy();
    const isRedirect = statusCode >= 300 && statusCode < 400;
    return {
      statusCode,
      outcome: `Answered ${statusCode}${isRedirect ? ', a redirect, which is not followed' : ''}`,
    };
  } catch (error) {
    return { outcome: describeFailure(error as Error) };
  }
}
