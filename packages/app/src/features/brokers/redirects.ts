import type { Schemas } from '../../api';

import queryString from 'query-string';

import { UserFacingError } from '../../services/UserFacingError';

/** Returns the body that completes `login`. Throws unless `redirectUrl` has the login's `state` and one code. */
export function parseLoginRedirect(redirectUrl: string, login: Schemas['StartedLogin']): Schemas['LoginGrantRequest'] {
  const { query } = queryString.parseUrl(redirectUrl);
  const code = query[login.code_parameter];
  if (query.state !== login.state || typeof code !== 'string' || code === '') {
    throw new UserFacingError('Your broker did not confirm this login. Try again.');
  }
  return { state: login.state, verifier: login.verifier, code };
}

export function isAuthorisationSuccessful(redirectUrl: string): boolean {
  return queryString.parseUrl(redirectUrl).query.status === 'success';
}
