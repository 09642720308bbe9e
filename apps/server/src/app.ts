import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastifyCors from '@fastify/cors';
import fastifyJwt from '@fastify/jwt';
import fastifyRateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import type Joi from 'joi';
import { acceptsApiKey, createAuthenticationHook } from './features/accounts/authentication';
import { requireSupportedAppVersion } from './infrastructure/http/app-version';
import { registerConnectionDraining } from './infrastructure/http/connection-draining';
import { handleError } from './infrastructure/http/error-handler';
import { VALIDATION_OPTIONS } from './infrastructure/http/fields';
import { registerHealthRoute } from './infrastructure/http/health';
import { createBusyError } from './infrastructure/http/http-error';
import { buildLoggerOptions, RequestLogController } from './infrastructure/http/logger';
import { registerOpenApi } from './infrastructure/http/openapi';
import { registerSecurityHeaders } from './infrastructure/http/security-headers';
import { registerWebApp } from './infrastructure/http/web-app';
import type { Services } from './infrastructure/services/services';
import { AUTHENTICATED_ROUTES, PUBLIC_ROUTES } from './routes';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
/** For a first download, twice as fast as the default level and a tenth larger. */
const GZIP_LEVEL = 3;
/** For a small response, setting up a compression stream costs more than the compression. */
const MAX_SYNCHRONOUS_COMPRESSION_BYTES = 32 * 1024;
const CACHED_TOKEN_COUNT = 10_000;
const PREFLIGHT_CACHE_SECONDS = 7200;
/** The time allowed for receiving a request, sized for a photo on a weak connection. */
const REQUEST_TIMEOUT_MS = 5 * 60 * 1000;

async function registerAuthenticatedRoutes(scope: FastifyInstance, services: Services): Promise<void> {
  scope.addHook('onRequest', createAuthenticationHook(services));
  scope.addHook('onRequest', async (_request, reply) => {
    // A browser's cache outlives sign-out, and the next person may use the same browser.
    reply.header('cache-control', 'no-store');
  });
  scope.addHook('onRequest', requireSupportedAppVersion);
  scope.addHook('onRoute', (route) => {
    const schemes = acceptsApiKey(route.url) ? ['bearerToken', 'apiKey'] : ['bearerToken'];
    route.schema = { ...route.schema, security: schemes.map((scheme) => ({ [scheme]: [] })) };
  });
  await scope.register(fastifyRateLimit, {
    max: services.config.requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: ({ user }) => user.sid ?? user.sub,
    errorResponseBuilder: createBusyError,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  for (const registerRoutes of AUTHENTICATED_ROUTES) await registerRoutes(scope, services);
}

async function registerApi(app: FastifyInstance, services: Services): Promise<void> {
  const { config } = services;
  registerSecurityHeaders(app);
  await app.register(fastifyCookie);
  await app.register(fastifyCompress, {
    globalDecompression: false,
    syncThreshold: MAX_SYNCHRONOUS_COMPRESSION_BYTES,
    zlibOptions: { level: GZIP_LEVEL },
  });
  await app.register(fastifyJwt, {
    secret: config.jwtSecret,
    verify: { algorithms: ['HS256'], ignoreExpiration: true, cache: CACHED_TOKEN_COUNT },
    sign: { noTimestamp: true },
  });
  const allowedOrigins = [new URL(config.publicUrl).origin];
  await app.register(fastifyCors, {
    // A phone sends no origin, and its polls need not carry these headers.
    origin: (origin, callback) => callback(null, origin ? allowedOrigins : false),
    credentials: true,
    exposedHeaders: ['content-disposition'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  await registerOpenApi(app);
  for (const registerRoutes of PUBLIC_ROUTES) await registerRoutes(app, services);
  await app.register((scope) => registerAuthenticatedRoutes(scope, services));
  if (config.webDirectory) await registerWebApp(app, config.webDirectory);
}

/** Builds the HTTP application without listening. A worker-only process serves just `/health`. */
export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { config } = services;
  const app = fastify({
    logger: buildLoggerOptions(config.logLevel),
    logController: new RequestLogController(),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
  });
  registerConnectionDraining(app);
  app.setErrorHandler(handleError);
  app.setValidatorCompiler<Joi.Schema>(({ schema }) => {
    const configuredSchema = schema.prefs(VALIDATION_OPTIONS);
    return (data) => configuredSchema.validate(data);
  });
  if (config.processRole !== 'worker') await registerApi(app, services);
  await registerHealthRoute(app, services);
  return app;
}
