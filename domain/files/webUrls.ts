const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#]+\S*$/i;
/** A host name with a dot, then an optional port and path. */
const BARE_ADDRESS_PATTERN =
  /^[^\s/:?#@.]+(\.[^\s/:?#@.]+)+(:\d+)?([/?#]\S*)?$/;
const LOCAL_HOST_PATTERN = /^(\d+(\.\d+){3}|[^/]+\.local)($|[:/?#])/i;

export function isWebUrl(text: string): boolean {
  return WEB_URL_PATTERN.test(text);
}

/** Returns an http or https URL, or null. A bare IP address or .local name gets http, which nodes serve. */
export function parseWebUrl(text: string): string | null {
  const address = text
    .trim()
    .replace(/\w\/.*/, path => path.replace(/ /g, '%20'));
  if (BARE_ADDRESS_PATTERN.test(address)) {
    return `${LOCAL_HOST_PATTERN.test(address) ? 'http' : 'https'}://${address}`;
  }
  // Android matches a scheme only in lower case.
  return isWebUrl(address)
    ? address.replace(/^\w+/, scheme => scheme.toLowerCase())
    : null;
}

export function getUrlHost(url: string): string {
  return url.split(/[/?#]/)[2].replace(/^(.*@)?(www\.)?/, '');
}
