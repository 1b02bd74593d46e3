import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Clock } from '../context';
import { PreparedReply } from './preparedReply';
import type { App } from './routes';

/** A route names its credentials as `schema: { security: [{ memberToken: [] }] }`. */
export async function describeRoutes(app: App, clock: Clock): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'restaurant-coupon', version: '1' },
      components: {
        securitySchemes: {
          memberToken: { type: 'http', scheme: 'bearer', description: 'From sign-up or sign-in' },
          tillKey: { type: 'http', scheme: 'bearer', description: 'From `till-key create`' },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  let document: PreparedReply | undefined;
  app.get(
    '/openapi.json',
    { schema: { hide: true }, config: { limit: { perMinute: 60 } } },
    (_request, reply) => (document ??= new PreparedReply(app.swagger())).send(reply, clock.now()),
  );
}
