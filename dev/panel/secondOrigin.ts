/** Returns this server under its other loopback name, which has browser storage of its own. */
export function getSecondOriginUrl(): string {
  const url = new URL(window.location.origin);
  url.hostname = url.hostname === 'localhost' ? '127.0.0.1' : 'localhost';
  return url.href;
}
