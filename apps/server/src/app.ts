import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastifyCors from '@fastify/cors';
import fastifyJwt from '@fastify/jwt';
import fastify, { type FastifyInstance } from 'fastify';
import type Joi from 'joi';
import { createAuthenticationHook } from './accounts/authentication';
import { handleError } from './http/error-handler';
import { VALIDATION_OPTIONS } from './http/fields';
import { registerWebApp } from './http/web-app';
import { AUTHENTICATED_ROUTES, PUBLIC_ROUTES } from './routes';
import type { Services } from './services';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const PREFLIGHT_CACHE_SECONDS = 7200;

/** Builds the HTTP application without listening. */
export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { config, clock } = services;
  const app = fastify({
    logger: { level: config.logLevel },
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    trustProxy: config.trustedProxies,
  });
  app.setErrorHandler(handleError);
  app.setValidatorCompiler<Joi.Schema>(({ schema }) => {
    const configuredSchema = schema.prefs(VALIDATION_OPTIONS);
    return (data) => configuredSchema.validate(data);
  });

  await app.register(fastifyCookie);
  await app.register(fastifyCompress);
  await app.register(fastifyJwt, {
    secret: config.jwtSecret,
    verify: { algorithms: ['HS256'], ignoreExpiration: true },
  });
  await app.register(fastifyCors, {
    origin: [new URL(config.publicUrl).origin],
    credentials: true,
    exposedHeaders: ['content-disposition'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });

  for (const registerRoutes of PUBLIC_ROUTES) await registerRoutes(app, services);
  await app.register(async (scope) => {
    scope.addHook('onRequest', createAuthenticationHook(clock));
    for (const registerRoutes of AUTHENTICATED_ROUTES) await registerRoutes(scope, services);
  });
  if (config.webDirectory) await registerWebApp(app, config.webDirectory);
  return app;
}
