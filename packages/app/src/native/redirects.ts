/** Returns true if `url` is `redirectUrl`, ignoring the query string, the fragment and a trailing slash. */
export function isRedirect(url: string, redirectUrl: string | undefined): boolean {
  return redirectUrl !== undefined && removeQuery(url) === removeQuery(redirectUrl);
}

function removeQuery(url: string): string {
  return url.split(/[?#]/)[0].replace(/\/$/, '');
}
