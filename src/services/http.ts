import axios, {type AxiosRequestConfig} from 'axios';
import {asRefusal, noServer} from './failures';

const TIMEOUT_MS = 20_000;

const client = axios.create({timeout: TIMEOUT_MS, transitional: {clarifyTimeoutError: true}});

/** One request to a Choba server. Gives the reply's JSON, or throws a `Refusal`. */
export async function send<T>(baseURL: string, request: AxiosRequestConfig): Promise<T> {
  const {status, data} = await client.request<T>({...request, baseURL}).catch(error => {
    throw asRefusal(error);
  });
  if (status !== 204 && typeof data !== 'object') {
    throw noServer();
  }
  return data;
}
