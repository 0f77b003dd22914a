/** A call got no answer from the API: no network, a timeout, or some other server's page. */
export class ServerUnreachable extends Error {
  constructor() {
    super('The server did not answer');
  }
}

/** The phone refused to make the call, because it would not be encrypted. */
export class HttpsNeeded extends ServerUnreachable {}
