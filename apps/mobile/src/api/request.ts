import { ApiError, type ErrorBody, type TokenPair } from '@live-chat/protocol';
import axios, {
  type AxiosRequestConfig,
  type AxiosResponse,
  type RawAxiosRequestHeaders,
} from 'axios';
import { ServerUnreachable } from './server-unreachable';

const REQUEST_TIMEOUT_MS = 15_000;

/** Sends one call. It fails with the API's own ApiError, or else with ServerUnreachable. */
export async function request<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  try {
    return await axios.request<Body>({
      timeout: REQUEST_TIMEOUT_MS,
      ...config,
      // A Wi-Fi login page answers 200 to anything, and must not pass for data.
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    });
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    if (!axios.isAxiosError<{ error?: ErrorBody } | null>(error)) throw error;
    const refusal = error.response?.data?.error;
    throw refusal?.code ? ApiError.from(refusal) : new ServerUnreachable();
  }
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
    headers: {
      ...(config.headers as RawAxiosRequestHeaders | undefined),
      Authorization: `Bearer ${tokens.sessionToken}`,
    },
  };
}
