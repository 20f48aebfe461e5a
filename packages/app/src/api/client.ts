import type { Client, ClientPathsWithMethod, MaybeOptionalInit, MethodResponse } from 'openapi-fetch';
import type { paths } from '../generated/api';
import type { RequestSender } from './http';

import createClient from 'openapi-fetch';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type InitArguments<Init> = undefined extends Init ? [init?: Init] : [init: Init];

type ApiMethod<Method extends HttpMethod> = <Path extends ClientPathsWithMethod<Client<paths>, Method>>(
  path: Path,
  ...init: InitArguments<MaybeOptionalInit<paths[Path], Method>>
) => Promise<ResponseData<MethodResponse<Client<paths>, Method, Path>>>;

// openapi-fetch types an empty response as `never`.
type ResponseData<Data> = [Data] extends [never] ? undefined : Data;

/** The typed HTTP API. Each method resolves to the response's data, or throws `ApiError`. */
export type ApiClient = { [Method in HttpMethod]: ApiMethod<Method> };

type UntypedRequest = (method: HttpMethod, path: string, init?: unknown) => Promise<{ data?: unknown }>;

export function createApiClient(baseUrl: string, sendRequest: RequestSender): ApiClient {
  const request = createClient({ baseUrl, fetch: sendRequest }).request as UntypedRequest;
  const createMethod = (method: HttpMethod) => async (path: string, init?: unknown) =>
    (await request(method, path, init)).data;

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  } as ApiClient;
}
