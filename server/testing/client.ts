import type { Variables } from './storage';
import { runCli } from './program';

export interface Call {
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
}

/** Calls a listening server with a route such as `POST /share`. */
export async function call(url: string, route: string, { body, token, headers }: Call = {}) {
  const [method, path] = route.split(' ');
  const reply = await fetch(`${url}${path}`, {
    method,
    body: JSON.stringify(body),
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const text = await reply.text();
  return { status: reply.status, body: text ? JSON.parse(text) : undefined };
}

/** The body of a call that must succeed. */
export async function succeed(url: string, route: string, options?: Call) {
  const { status, body } = await call(url, route, options);
  if (status >= 300) throw new Error(`${route} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function signUpForm(name: string) {
  return {
    email: `${name}@example.com`,
    password: `${name}'s password`,
    nickname: name,
    birthday: '1990-03-15',
  };
}

export async function newTillKey(variables: Variables, storeId = 'S1'): Promise<string> {
  const { status, stdout, stderr } = await runCli(['till-key', 'create', storeId], variables);
  if (status !== 0) throw new Error(stderr);
  return stdout.trim().split('\n').at(-1)!;
}
