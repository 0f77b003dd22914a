import { ApiError, ERROR_STATUS } from '@live-chat/protocol';
import axios, { AxiosError } from 'axios';

/**
 * Answers the app's HTTP calls from handlers keyed like "POST /sites", and returns the calls made.
 * A handler throws an ApiError to refuse. Any other throw, or no handler, is a network fault.
 */
export function fakeHttp(handlers) {
  const calls = [];
  axios.defaults.adapter = async (config) => {
    const call = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      server: config.baseURL,
      token: config.headers.Authorization?.replace('Bearer ', ''),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    calls.push(call);
    const reply = (status, body) => ({ status, data: JSON.stringify(body), headers: {}, config });
    try {
      const body = await handlers[call.route](call);
      return reply(body === undefined ? 204 : 200, body);
    } catch (error) {
      const response =
        error instanceof ApiError ? reply(ERROR_STATUS[error.code], { error }) : undefined;
      throw new AxiosError(error.message, undefined, config, {}, response);
    }
  };
  return calls;
}
