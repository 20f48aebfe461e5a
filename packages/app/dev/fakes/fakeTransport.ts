import type { ParsedQuery } from 'query-string';
import type { Schemas } from '../../src/api';
import type { paths } from '../../src/generated/api';

import queryString from 'query-string';

import { createFakeSocketServer } from './fakeSocketServer';

const BASE_URL = 'https://api.niyam.test';

type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${keyof paths}`;

export interface RecordedRequest {
  method: string;
  path: string;
  query: ParsedQuery;
  headers: Headers;
  body: unknown;
}

/** A JSON body, undefined for 204, a `Response`, or a function that returns one of them or a promise of one. */
type Reply = ((request: RecordedRequest) => unknown) | object | undefined;

export function buildErrorResponse(
  status: number,
  code: Schemas['ApiError']['code'],
  message: string,
  fieldErrors: Record<string, string> = {},
): Response {
  return new Response(JSON.stringify({ code, message, field_errors: fieldErrors }), { status });
}

/** An in-memory server whose replies a test declares. A route without a reply responds with 404. */
export function createFakeTransport() {
  const replies = new Map<string, Reply>();
  const requests: RecordedRequest[] = [];
  let isReachable = true;

  async function getResponse(request: RecordedRequest): Promise<Response> {
    const literalRoute = `${request.method} ${request.path}`;
    const route = [literalRoute, ...replies.keys()].find((key) => replies.has(key) && matchesRoute(request, key));
    if (!route) return buildErrorResponse(404, 'not_found', `No reply is declared for ${literalRoute}.`);

    const reply = replies.get(route);
    const result = typeof reply === 'function' ? await reply(request) : reply;
    if (result instanceof Response) return result.clone();
    return result === undefined ? new Response(null, { status: 204 }) : new Response(JSON.stringify(result));
  }

  async function sendRequest(request: Request, signal: AbortSignal): Promise<Response> {
    if (!isReachable) throw new TypeError('Network request failed');
    const recordedRequest = await readRequest(request);
    requests.push(recordedRequest);
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
      getResponse(recordedRequest).then(resolve, reject);
    });
  }

  return {
    ...createFakeSocketServer(() => isReachable),
    baseUrl: BASE_URL,
    sendRequest,
    respond: (route: Route, reply?: Reply) => void replies.set(route, reply),
    getRequests: (route: Route) => requests.filter((request) => matchesRoute(request, route)),
    setReachable(value: boolean) {
      isReachable = value;
    },
  };
}

async function readRequest(request: Request): Promise<RecordedRequest> {
  const { url, query } = queryString.parseUrl(request.url);
  const text = await request.text();
  return {
    method: request.method,
    path: url.slice(BASE_URL.length),
    query,
    headers: request.headers,
    body: text ? JSON.parse(text) : undefined,
  };
}

function matchesRoute({ method, path }: RecordedRequest, route: string): boolean {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${path}`);
}
