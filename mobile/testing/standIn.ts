import { HEADERS, refusalSchema } from '@restaurant-coupon/core/contract/http';
import { AxiosError } from 'axios';
import { http } from '@/api/client';
import { ROUTES } from './routes';

type Route = keyof typeof ROUTES;
type Fault =
  | 'unreachable'
  | 'timeout'
  | 'portal'
  | 'unauthorized'
  | { status: number; code: string; message: string; fields?: object; retryAt?: string }
  | { malformed: unknown };

const answers = new Map<Route, unknown>();
const faults = new Map<Route | '*', Fault>();
let requests = [];

/** The server, for tests. It sits under the app's real HTTP client and answers only what the contract allows. */
export const standIn = {
  /** How far the server's clock is ahead of the phone's. */
  clockLead: 0,
  /** `reply` is a body, or a function from the request to a body. */
  answer: (route: Route, reply: unknown) => void answers.set(route, reply),
  fail: (route: Route | '*', fault: Fault) => void faults.set(route, fault),
  recover: () => faults.clear(),
  requestsTo: (route: Route) => requests.filter((request) => request.route === route),
  reset() {
    answers.clear();
    faults.clear();
    requests = [];
    standIn.clockLead = 0;
  },
};

function routeOf({ method, url }) {
  const line = `${method.toUpperCase()} ${url}`;
  const route = Object.keys(ROUTES).find((pattern) =>
    new RegExp(`^${pattern.replace(':id', '[^/]+')}$`).test(line),
  );
  if (!route) throw new Error(`The contract has no route ${line}`);
  return route as Route;
}

http.defaults.adapter = async (config) => {
  const route = routeOf(config);
  const { url, params, headers, data } = config;
  const request = { route, url, params, headers: headers.toJSON(), body: data && JSON.parse(data) };
  requests.push(request);
  const reply = (status, body) => ({
    config,
    status,
    statusText: '',
    data: JSON.stringify(body),
    headers: { [HEADERS.serverTime]: String(Date.now() + standIn.clockLead) },
  });

  const fault = faults.get(route) ?? faults.get('*');
  if (fault === 'unreachable') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  if (fault === 'timeout') {
    await new Promise((resolve) => setTimeout(resolve, config.timeout));
    throw new AxiosError('Timeout', AxiosError.ECONNABORTED);
  }
  if (fault === 'portal') return { ...reply(200, null), headers: {}, data: '<html>Sign in to Wi-Fi</html>' };
  if (fault === 'unauthorized') return reply(401, { code: 'unauthorized', message: 'Please sign in again' });
  if (fault)
    return 'malformed' in fault
      ? reply(200, fault.malformed)
      : reply(fault.status, refusalSchema.parse(fault));

  const [schema, usual] = ROUTES[route];
  const answer = answers.has(route) ? answers.get(route) : usual;
  const body = schema.parse(typeof answer === 'function' ? await answer(request) : answer);
  return reply(body === undefined ? 204 : 200, body);
};
