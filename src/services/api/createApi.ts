import {
  create as createAxios,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  type CreateAxiosDefaults,
} from 'axios';

import { API_PATHS, FORMAT_HEADER, FORMAT_VERSION, PUSH_MEDIA_TYPE } from '@domain/sync/protocol';

import type { Api } from './Api';
import { ApiError } from './ApiError';
import { classifyFailure, isFromFormat1Server } from './classifyFailure';

const REQUEST_TIMEOUT_MS = 15_000;

/** A captive portal also returns 200, so a success is recognized by its body or exact status. */
type ResponseCheck = (response: AxiosResponse) => boolean;

const isEmptySuccess: ResponseCheck = ({ status }) => status === 202 || status === 204;
const isAuthResponse: ResponseCheck = ({ data }) => typeof data?.token === 'string';
const isAccountDetails: ResponseCheck = ({ data }) => typeof data?.email_confirmed === 'boolean';
const isAccountStatus: ResponseCheck = ({ data }) => typeof data?.account_status === 'string';
const isPushResponse: ResponseCheck = ({ data }) => Array.isArray(data?.rejected);
const isPullResponse: ResponseCheck = ({ data }) =>
  Array.isArray(data?.changes) && typeof data.cursor === 'string';

export function createApi(baseUrl: string, defaults?: CreateAxiosDefaults): Api {
  let client: AxiosInstance | undefined;

  async function sendRequest<Result>(
    { token, ...config }: AxiosRequestConfig & { token?: string },
    isSuccess: ResponseCheck,
  ): Promise<Result> {
    // Created on first use, which keeps the library's evaluation out of the start.
    client ??= createAxios({ ...defaults, baseURL: baseUrl, method: 'post', validateStatus: null });
    // On iOS the `timeout` option limits idle time only, so the deadline is an abort.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const headers = {
      ...config.headers,
      ...(token && { Authorization: `Bearer ${token}` }),
      [FORMAT_HEADER]: FORMAT_VERSION,
    };
    const response = await client
      .request({ ...config, headers, signal: controller.signal })
      .catch(() => {
        throw new ApiError({ kind: controller.signal.aborted ? 'timeout' : 'unreachable' });
      })
      .finally(() => clearTimeout(timer));

    if (isFromFormat1Server(response)) throw new ApiError({ kind: 'serverOutdated' });
    if (!isSuccess(response)) throw new ApiError(classifyFailure(response));
    return response.data;
  }

  return {
    signUp: (data) => sendRequest({ url: API_PATHS.signUp, data }, isAuthResponse),
    signIn: (data) => sendRequest({ url: API_PATHS.signIn, data }, isAuthResponse),
    signOut: (token) => sendRequest({ url: API_PATHS.signOut, token, data: {} }, isEmptySuccess),
    requestReset: (data) => sendRequest({ url: API_PATHS.requestReset, data }, isEmptySuccess),
    confirmReset: (data) => sendRequest({ url: API_PATHS.confirmReset, data }, isEmptySuccess),
    getAccountStatus: (data) =>
      sendRequest({ url: API_PATHS.accountStatus, data }, isAccountStatus),
    getAccount: (token) =>
      sendRequest({ method: 'get', url: API_PATHS.account, token }, isAccountDetails),
    requestEmailConfirmation: (token) =>
      sendRequest({ url: API_PATHS.requestEmailConfirmation, token, data: {} }, isEmptySuccess),
    confirmEmail: (token, data) =>
      sendRequest({ url: API_PATHS.confirmEmail, token, data }, isAccountDetails),
    requestEmailChange: (token, data) =>
      sendRequest({ url: API_PATHS.requestEmailChange, token, data }, isEmptySuccess),
    confirmEmailChange: (token, data) =>
      sendRequest({ url: API_PATHS.confirmEmailChange, token, data }, isAccountDetails),
    changePassword: (token, data) =>
      sendRequest({ url: API_PATHS.changePassword, token, data }, isEmptySuccess),
    deleteAccount: (token, data) =>
      sendRequest({ url: API_PATHS.deleteAccount, token, data }, isEmptySuccess),
    pushOps: (token, data) =>
      sendRequest(
        { url: API_PATHS.push, token, data, headers: { 'Content-Type': PUSH_MEDIA_TYPE } },
        isPushResponse,
      ),
    pullChanges: (token, cursor) =>
      sendRequest(
        { method: 'get', url: API_PATHS.pull, token, params: { cursor } },
        isPullResponse,
      ),
  };
}
