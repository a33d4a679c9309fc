import { CanceledError, create, isCancel } from 'axios';
import { SECOND } from '#rules/koreaTime.js';
import { useConnection } from '../stores/connection';
import { useSession } from '../stores/session';
import { apiUrl } from './server';
import { expireSession } from './session';

/** `code` is the server's, or `timeout` or `unreachable` when it gave no answer. */
export class ApiError extends Error {
  constructor({ code, status, fields }) {
    super(code);
    Object.assign(this, { code, status, fields });
  }

  /** True when the call may or may not have taken effect, so it is worth repeating as it was. */
  get inconclusive() {
    return !this.status || this.status >= 500;
  }
}

export const http = create({ baseURL: apiUrl, timeout: 10 * SECOND });

http.interceptors.request.use((config) => {
  const { token } = useSession.getState();
  if (token) config.headers.Authorization = `Bearer ${token}`;
  return { ...config, sentWith: token };
});

// A late answer to one account's call must neither reach nor sign out the next account.
const outlivedSession = (config) => config?.sentWith !== useSession.getState().token;

function describe({ response, code }) {
  const { status, data } = response ?? {};
  if (data?.code) return { code: data.code, status, fields: data.fields };
  // A proxy answers for a server that is down with a page of its own.
  if (status && ![502, 503, 504].includes(status)) return { code: 'internal', status };
  return { code: code === 'ECONNABORTED' ? 'timeout' : 'unreachable' };
}

http.interceptors.response.use(
  (response) => {
    if (outlivedSession(response.config)) throw new CanceledError();
    useConnection.setState({ online: true });
    return response;
  },
  (failure) => {
    if (isCancel(failure) || outlivedSession(failure.config)) throw new CanceledError();
    const error = new ApiError(describe(failure));
    useConnection.setState({ online: Boolean(error.status) });
    if (error.status === 401 && failure.config.sentWith) expireSession();
    throw error;
  },
);
