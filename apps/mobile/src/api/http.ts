import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { refreshTokens } from './auth';
import { request, signedWith } from './request';
import { SessionKeeper } from './session-keeper';
import { sessionVault } from './session-vault';

export const sessionKeeper = new SessionKeeper(sessionVault, refreshTokens);

type Answer<Body> = Promise<AxiosResponse<Body>>;

function send<Body>(config: AxiosRequestConfig): Answer<Body> {
  return sessionKeeper.authorize(({ server, tokens }) =>
    request<Body>(signedWith(server, tokens, config)),
  );
}

/** Calls the signed-in user's server, refreshing as needed. Throws ApiError or ServerUnreachable. */
export const http = {
  get: <Body>(url: string, config?: AxiosRequestConfig): Answer<Body> => send({ ...config, url }),
  post: <Body>(url: string, data?: unknown, config?: AxiosRequestConfig): Answer<Body> =>
    send({ ...config, method: 'POST', url, data }),
  patch: <Body>(url: string, data: unknown): Answer<Body> => send({ method: 'PATCH', url, data }),
  delete: (url: string): Answer<void> => send({ method: 'DELETE', url }),
};
