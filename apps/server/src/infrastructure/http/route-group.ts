import type { FastifyInstance } from 'fastify';
import type { Services } from '../services/services';

export type RouteGroup = (app: FastifyInstance, services: Services) => void | Promise<void>;
