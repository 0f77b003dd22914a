import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { exportJWK, generateKeyPair, SignJWT, type CryptoKey, type JWK } from 'jose';

export const WEB_CLIENT_ID = 'web.apps.googleusercontent.com';
export const IOS_CLIENT_ID = 'ios.apps.googleusercontent.com';

/** A stand-in for Google's key server, on loopback, and the ID tokens that it would vouch for. */
export class GoogleKeys {
  isDown = false;
  fetches = 0;

  private readonly server = createServer((_request, response) => {
    this.fetches++;
    response.writeHead(this.isDown ? 500 : 200).end(JSON.stringify({ keys: [this.publicKey] }));
  });

  private constructor(
    private readonly privateKey: CryptoKey,
    private readonly publicKey: JWK,
  ) {}

  static async open(): Promise<GoogleKeys> {
    const { privateKey, publicKey } = await generateKeyPair('RS256');
    const keys = new GoogleKeys(privateKey, { ...(await exportJWK(publicKey)), kid: 'current' });
    await once(keys.server.listen(0, '127.0.0.1').unref(), 'listening');
    return keys;
  }

  /** The settings of a server that trusts these keys. */
  get env(): Record<string, string> {
    return {
      GOOGLE_CLIENT_IDS: `${WEB_CLIENT_ID}, ${IOS_CLIENT_ID}`,
      GOOGLE_KEYS_URL: `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/certs`,
    };
  }

  /** Answers the request in a consent page's address. */
  idToken(consentUrl: string, claims: Record<string, unknown>): Promise<string> {
    const query = new URL(consentUrl).searchParams;
    return new SignJWT({
      iss: 'https://accounts.google.com',
      aud: query.get('client_id') ?? '',
      nonce: query.get('nonce'),
      exp: Math.floor(Date.now() / 1000) + 3600,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'current' })
      .sign(this.privateKey);
  }

  close(): void {
    this.server.close().closeAllConnections();
  }
}
