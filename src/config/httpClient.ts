import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(baseUrl: string): AxiosInstance {
  return axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}
