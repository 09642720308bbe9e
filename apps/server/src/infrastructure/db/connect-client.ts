import pg from 'pg';
import { hasUnencodedCredentials, PERCENT_ENCODING_ADVICE } from '../runtime/config';
import { StartupError } from '../runtime/startup-error';

export const CONNECTION_TIMEOUT_MS = 5000;

const DEFAULT_ADVICE =
  'Start the server, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/DATABASE.';
const PRIVATE_CERTIFICATE_ADVICE =
  "Its TLS certificate is not from a public authority. End DATABASE_URL with ?sslmode=verify-full&sslrootcert=FILE, where FILE holds the certificate's authority.";

/** By the code of a TLS, file or PostgreSQL error. */
const ADVICE_BY_CODE: Record<string, string | undefined> = {
  DEPTH_ZERO_SELF_SIGNED_CERT: PRIVATE_CERTIFICATE_ADVICE,
  SELF_SIGNED_CERT_IN_CHAIN: PRIVATE_CERTIFICATE_ADVICE,
  UNABLE_TO_GET_ISSUER_CERT_LOCALLY: PRIVATE_CERTIFICATE_ADVICE,
  UNABLE_TO_VERIFY_LEAF_SIGNATURE: PRIVATE_CERTIFICATE_ADVICE,
  ERR_TLS_CERT_ALTNAME_INVALID: 'The host in DATABASE_URL must be a name in its TLS certificate.',
  CERT_HAS_EXPIRED: 'Renew its TLS certificate.',
  '28P01': 'Check the user and the password in DATABASE_URL.',
  '28000': 'Check the user and the sslmode in DATABASE_URL against pg_hba.conf.',
  '3D000': 'Create the database that DATABASE_URL names.',
};

function describeFailure(
  databaseUrl: string,
  { message, code = '', syscall }: NodeJS.ErrnoException,
): string {
  // The driver's message could quote a part of the password as the host.
  if (hasUnencodedCredentials(databaseUrl))
    return `(${code || 'no reply'}). In DATABASE_URL, ${PERCENT_ENCODING_ADVICE}.`;
  const advice = syscall === 'open' ? 'Check the files that DATABASE_URL names.' : ADVICE_BY_CODE[code];
  return `(${message || code}). ${advice ?? DEFAULT_ADVICE}`;
}

/** Opens one connection, or throws a `StartupError` that says how to fix `DATABASE_URL`. */
export async function connectClient(databaseUrl: string, config?: pg.ClientConfig): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      ...config,
    });
    // A lost connection surfaces as the failure of the next query.
    client.on('error', () => undefined);
    await client.connect();
    return client;
  } catch (error) {
    throw new StartupError(`Cannot connect to PostgreSQL ${describeFailure(databaseUrl, error as Error)}`, {
      cause: error,
    });
  }
}
