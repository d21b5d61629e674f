/**
 * Whether `url` is an HTTPS address, without credentials, on one of `allowedHosts`.
 * An entry is an exact host name, with `:port` unless the port is 443.
 */
export function isK12UrlAllowed(url: string, allowedHosts: readonly string[]): boolean {
  if (!URL.canParse(url)) return false;
  const { protocol, username, password, host } = new URL(url);
  return (
    protocol === 'https:' &&
    username === '' &&
    password === '' &&
    allowedHosts.some((allowedHost) => allowedHost.toLowerCase().replace(/:443$/, '') === host)
  );
}
