import { fastify } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { accountRoutes } from './accounts/routes';
import { banquetRoutes } from './banquets/routes';
import { benefitRoutes } from './benefits/routes';
import { pictureRoutes } from './catalog/pictureRoutes';
import { catalogRoutes } from './catalog/routes';
import type { ServerContext } from './context';
import { browserBuildRoutes } from './http/browserBuild';
import { errorHandler } from './http/errors';
import { addCommonHeaders } from './http/headers';
import { readInput } from './http/input';
import { describeRoutes } from './http/openApi';
import { limitRates } from './http/rateLimit';
import { notFound } from './http/refusal';
import { type App, scoped } from './http/routes';
import { log } from './log';
import { lotteryRoutes } from './lottery/routes';
import { placeRoutes } from './places/routes';
import { stampRoutes } from './stamps/routes';
import { tillRoutes } from './till/routes';

const MAX_BODY_BYTES = 16 * 1024;
const MAX_PARAMETER_LENGTH = 256;
const REQUEST_TIMEOUT_MS = 30_000;

const domainRoutes = scoped(
  catalogRoutes,
  pictureRoutes,
  placeRoutes,
  accountRoutes,
  stampRoutes,
  tillRoutes,
  benefitRoutes,
  lotteryRoutes,
  banquetRoutes,
);

function logRequests(app: App, context: ServerContext): void {
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log(context, { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
    done();
  });
}

export async function buildApp(context: ServerContext, browserBuild?: string): Promise<App> {
  const { clock, environment } = context;
  const app = fastify({
    // While the server drains, a request on an open connection is still answered.
    return503OnClosing: false,
    trustProxy: environment.trustedProxies.length > 0 && environment.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH },
    frameworkErrors: errorHandler(context),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // The schema drops what a reply must not hold. The library's own serialiser takes zod's slower path.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );
  app.setErrorHandler(errorHandler(context));
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  addCommonHeaders(app, clock);
  limitRates(app, context);
  readInput(app);
  if (environment.logLevel === 'info') logRequests(app, context);
  await describeRoutes(app, clock);

  await domainRoutes(app, context);
  await app.register((scope) => browserBuildRoutes(scope, browserBuild));
  return app;
}
