import { ApiError, type ErrorBody, type TokenPair } from '@live-chat/protocol';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { needsHttps } from '../config/server-address';
import { HttpsNeeded, ServerUnreachable } from './server-unreachable';

const REQUEST_TIMEOUT_MS = 15_000;
const NO_CONTENT = 204;

/** Sends one call. It fails with the API's own ApiError, or else with ServerUnreachable. */
export async function request<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  const response = await axios
    .request<Body>({ timeout: REQUEST_TIMEOUT_MS, ...config })
    .catch(rethrow);
  // A Wi-Fi login page answers 200 to anything, and must not pass for data.
  const body: unknown = response.data;
  const isJson = typeof body === 'object' && body !== null;
  if (!isJson && response.status !== NO_CONTENT) throw new ServerUnreachable();
  return response;
}

function rethrow(error: unknown): never {
  if (!axios.isAxiosError<{ error?: Partial<ErrorBody> } | null>(error)) throw error;
  if (!error.response && needsHttps(error.config?.baseURL ?? '')) throw new HttpsNeeded();
  const { code, message = '', retryAfterMs, reason } = error.response?.data?.error ?? {};
  throw typeof code === 'string'
    ? new ApiError(code, message, retryAfterMs, reason)
    : new ServerUnreachable();
}

export function signedWith(
  server: string,
  tokens: TokenPair,
  config: AxiosRequestConfig,
): AxiosRequestConfig {
  return {
    ...config,
    baseURL: server,
    // The token goes to this server and no other.
    allowAbsoluteUrls: false,
    headers: Object.assign({}, config.headers, { Authorization: `Bearer ${tokens.sessionToken}` }),
  };
}
