import axios, { isAxiosError, isCancel } from 'axios';
import type { AppConfig } from '../services/Services';
import { ApiError } from './ApiError';
import type { HttpMethod } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestSettings {
  signal?: AbortSignal;
  /** Replaces the default timeout, in milliseconds. */
  timeout?: number;
}

export interface HttpRequest extends RequestSettings {
  method: HttpMethod;
  /** An OpenAPI path, such as "/challenges/{id}". */
  template: string;
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  accessToken?: string;
}

/** Sends one request. Resolves to the response body or rejects with `ApiError`. */
export type Transport = <Body>(request: HttpRequest) => Promise<Body>;

function expandPath({ template, path = {} }: HttpRequest): string {
  return Object.entries(path).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(value)),
    template,
  );
}

export function createTransport(
  { apiUrl, appVersion }: AppConfig,
  onUpdateRequired: () => void,
): Transport {
  const http = axios.create({
    baseURL: apiUrl,
    headers: { 'App-Version': appVersion },
  });

  return async request => {
    const { accessToken } = request;
    try {
      const response = await http.request({
        method: request.method,
        url: expandPath(request),
        params: request.query,
        data: request.body,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
        signal: request.signal,
        timeout: request.timeout ?? REQUEST_TIMEOUT_MS,
      });
      return response.data;
    } catch (error) {
      if (isAxiosError(error) && error.response?.status === 426) {
        onUpdateRequired();
      }
      throw isAxiosError(error) && !isCancel(error)
        ? ApiError.fromAxiosError(error)
        : error;
    }
  };
}
