import type { Timestamp } from '../primitives/time';

export const API_KEYS_PATH = '/api/keys';
export const WEBHOOK_PATH = '/api/webhook';

export const INTEGRATION_LIMITS = { apiKeys: 50, urlLength: 2000, listedDeliveries: 50 } as const;

export interface ApiKey {
  id: string;
  name: string;
  /** The key's last characters. */
  key_suffix: string;
  created_by: string;
  created_at: Timestamp;
  /** Accurate to a minute. */
  last_used_at: Timestamp | null;
}

export interface ApiKeyList {
  keys: ApiKey[];
}

/** The only reply that holds the key. */
export interface CreatedApiKey {
  id: string;
  key: string;
}

export interface Webhook {
  url: string;
  secret: string;
  /** Null while it is enabled. Saving it enables it again. */
  disabled_reason: 'gone' | 'restored' | null;
}

export interface WebhookDelivery {
  id: string;
  /** Null for a test. */
  job_number: string | null;
  created_at: Timestamp;
  attempt_count: number;
  /** Null once it is delivered or given up. */
  next_attempt_at: Timestamp | null;
  is_delivered: boolean;
  /** The last attempt's status code or failure. Null until the first has ended. */
  outcome: string | null;
}

export interface WebhookState {
  webhook: Webhook | null;
  /** The latest first. */
  deliveries: WebhookDelivery[];
}
