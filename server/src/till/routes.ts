import type { FastifyRequest } from 'fastify';
import { guard } from '../http/guard';
import type { Routes } from '../http/routes';
import { requireTill, TILL_SECURITY as security } from './keys';
import { otherStore } from './refusals';
import { tillCardSchema, visitSchema, voidSchema } from './schemas';
import { visitRecorder } from './visits';
import { voidVisit } from './voids';

export const tillRoutes: Routes = (app, context) => {
  const storeOf = guard(app, (request) => requireTill(context, request));
  const recordVisit = visitRecorder(context);
  // A chain's tills may all reach the server through one gateway.
  const config = { limit: { perMinute: 60_000, perProcess: true } };
  const response = { 200: tillCardSchema };

  function ownStoreBody<Body extends { storeId: string }>(request: FastifyRequest & { body: Body }): Body {
    if (request.body.storeId !== storeOf(request)) throw otherStore();
    return request.body;
  }

  app.post('/till/visits', { config, schema: { security, body: visitSchema, response } }, (request) =>
    recordVisit(ownStoreBody(request)),
  );

  app.post('/till/visits/void', { config, schema: { security, body: voidSchema, response } }, (request) =>
    voidVisit(context, ownStoreBody(request)),
  );
};
