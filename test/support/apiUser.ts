import type {Session} from '@choba/core/api/auth';
import {type Collection, COLLECTIONS, type InputOf} from '@choba/core/api/collections';
import type {Stored} from '@choba/core/api/sync';
import axios, {type AxiosInstance, type AxiosResponse} from 'axios';

/** A signed-in user at the far end of the ordinary routes. */
export type ApiUser = {
  session: Session;
  /** Carries the token, and resolves whatever the status. */
  http: AxiosInstance;
  /** Creates the record or, if it has a `version`, replaces it. Throws if the server refuses. */
  save<C extends Collection>(
    collection: C,
    record: InputOf<C> & {version?: number},
  ): Promise<Stored<C>>;
  remove(collection: Collection, record: {id: string; version: number}): Promise<unknown>;
  list<C extends Collection>(collection: C): Promise<Stored<C>[]>;
  upload(path: string, details: object, bytes: Uint8Array, name?: string): Promise<AxiosResponse>;
};

export function httpClient(baseURL: string, token?: string): AxiosInstance {
  const headers = token ? {Authorization: `Bearer ${token}`} : {};
  return axios.create({baseURL, headers, proxy: false, validateStatus: null});
}

/** The reply's body, or a thrown error that says why the server refused. */
export async function accepted<T>(request: Promise<AxiosResponse<T>>): Promise<T> {
  const {status, data, config} = await request;
  if (status >= 300) {
    throw new Error(`${config.method} ${config.url} answered ${status}: ${JSON.stringify(data)}`);
  }
  return data;
}

export function apiUser(apiUrl: string, session: Session): ApiUser {
  const http = httpClient(apiUrl, session.accessToken);
  const over = (version: number) => ({headers: {'If-Match': version}});
  return {
    session,
    http,
    save(collection, record) {
      const {path} = COLLECTIONS[collection];
      const {id, version} = record as {id: string; version?: number};
      return accepted(
        version ? http.put(`${path}/${id}`, record, over(version)) : http.post(path, record),
      );
    },
    remove: (collection, {id, version}) =>
      accepted(http.delete(`${COLLECTIONS[collection].path}/${id}`, over(version))),
    async list<C extends Collection>(collection: C) {
      const all: Stored<C>[] = [];
      for (;;) {
        const params = {after: all.at(-1)?.id};
        const {records} = await accepted(
          http.get<{records: Stored<C>[]}>(COLLECTIONS[collection].path, {params}),
        );
        if (records.length === 0) {
          return all;
        }
        all.push(...records);
      }
    },
    upload(path, details, bytes, name = 'upload') {
      const form = new FormData();
      form.set('details', JSON.stringify(details));
      form.set('file', new File([new Uint8Array(bytes)], name));
      return http.post(path, form);
    },
  };
}

/** The code in the latest mail to that address. */
export function codeMailedTo(
  mailbox: readonly {to: string; text: string}[],
  email: string,
): string {
  return mailbox.findLast(mail => mail.to === email)?.text.match(/\d{6}/)?.[0] ?? '';
}

export async function signInByMail(
  apiUrl: string,
  mailbox: readonly {to: string; text: string}[],
  email: string,
): Promise<ApiUser> {
  const http = httpClient(apiUrl);
  await accepted(http.post('/auth/code', {email}));
  const code = codeMailedTo(mailbox, email);
  return apiUser(apiUrl, await accepted(http.post('/auth/signin', {email, code})));
}
