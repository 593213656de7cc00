import {Refusal, REFUSAL_STATUS} from '@choba/core/refusal';
import type {AxiosRequestConfig} from 'axios';
import {type Credentials, renewCredentials} from './credentials';
import type {Files, LocalFile} from './device';
import {noServer} from './failures';
import {send} from './http';

/** The server, as one signed-in user. Every call gives the reply's body or throws a `Refusal`. */
export type Api = {
  request<T>(request: AxiosRequestConfig): Promise<T>;
  get<T>(url: string, params?: object): Promise<T>;
  post<T>(url: string, data?: object): Promise<T>;
  upload<T>(url: string, details: object, file: LocalFile): Promise<T>;
  /** Streams the reply to `path` among the app's files, and gives its URI. */
  download(url: string, path: string): Promise<string>;
};

type SessionEvents = {
  /** The new tokens are used only after this has stored them. */
  onRenewed(credentials: Credentials): Promise<void>;
  onEnded(): void;
};

/** Ten megabytes need longer than an ordinary request on a weak signal. */
const UPLOAD_TIMEOUT_MS = 120_000;

const isSignedOut = (error: unknown) => error instanceof Refusal && error.code === 'signedOut';

export function createApi(first: Credentials, files: Files, events: SessionEvents): Api {
  const {serverUrl} = first;
  let credentials = first;
  let renewal: Promise<void> | null = null;
  const bearer = () => ({Authorization: `Bearer ${credentials.accessToken}`});

  /** Requests that fail together share one refresh. */
  async function renew(stale: Credentials): Promise<void> {
    if (credentials === stale) {
      renewal ??= renewCredentials(stale)
        .then(async renewed => {
          await events.onRenewed(renewed);
          credentials = renewed;
        })
        .finally(() => (renewal = null));
      await renewal;
    }
  }

  async function request<T>(config: AxiosRequestConfig): Promise<T> {
    const used = credentials;
    const attempt = () =>
      send<T>(serverUrl, {...config, headers: {...config.headers, ...bearer()}});
    try {
      return await attempt().catch(error =>
        isSignedOut(error) ? renew(used).then(attempt) : Promise.reject(error),
      );
    } catch (error) {
      if (isSignedOut(error)) {
        events.onEnded();
      }
      throw error;
    }
  }

  return {
    request,
    get: (url, params) => request({url, params}),
    post: (url, data = {}) => request({method: 'post', url, data}),
    async upload(url, details, file) {
      const data = new FormData();
      data.append('details', JSON.stringify(details));
      await files.appendTo(data, file);
      const headers = {'Content-Type': 'multipart/form-data'};
      return request({method: 'post', url, data, headers, timeout: UPLOAD_TIMEOUT_MS});
    },
    async download(url, path) {
      const attempt = () => files.download(serverUrl + url, bearer(), path).catch(() => 0);
      let status = await attempt();
      if (status === REFUSAL_STATUS.signedOut) {
        // Any ordinary call refreshes the token or ends the session.
        await request({url: '/profiles', params: {limit: 1}});
        status = await attempt();
      }
      if (status >= 400) {
        // A phone's downloader drops the body of a refusal, so ask again for the reason.
        await request({url});
      }
      const uri = status === 200 && (await files.uriOf(path));
      if (!uri) {
        throw noServer();
      }
      return uri;
    },
  };
}
