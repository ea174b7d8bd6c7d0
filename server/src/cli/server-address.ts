import { isLoopback } from '../loopback';
import { OperatorError } from '../operator-error';

/** The origin of a server that a secret may be sent to. A bare host name is taken as HTTPS. */
export function safeOrigin(address: string): string {
  const url = URL.parse(address.includes('://') ? address : `https://${address}`);
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new OperatorError("A server's address looks like https://results.example.org.");
  }
  if (url.protocol === 'http:' && !isLoopback(url.hostname)) {
    throw new OperatorError(
      `Nothing was sent: others could read a token on its way to ${url.origin}. Use https://${url.host}.`,
    );
  }
  return url.origin;
}

export function tokenFromEnvironment(): string {
  const token = process.env.AUTOCROSS_TOKEN?.trim();
  if (token && /^[!-~]+$/.test(token) && !token.includes('#invite=')) return token;
  throw new OperatorError(
    '--server needs your token in AUTOCROSS_TOKEN. To get one from an invitation: autocross operators join LINK',
  );
}
