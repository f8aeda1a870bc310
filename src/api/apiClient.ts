import { create, type AxiosInstance, type AxiosResponse } from 'axios';

import { createEmitter, type Unsubscribe } from '@/utils/emitter';

import { ApiError, toApiError } from './apiError';
import type { components, paths } from './schema';

type Schemas = components['schemas'];
export type Change = Schemas['Change'];
export type ChangeResult = Schemas['ChangeResult'];
export type PushResponse = Schemas['PushResponse'];
export type PullResponse = Schemas['PullResponse'];
export type SignInResponse = Schemas['SignInResponse'];
export type Device = NonNullable<paths['/devices']['put']['requestBody']>['content']['application/json'];

const REQUEST_TIMEOUT_MS = 20_000;
const MEDIA_TIMEOUT_MS = 120_000;

export interface SyncApi {
  pushChanges(changes: readonly Change[]): Promise<PushResponse>;
  pullRecords(cursor: string | null): Promise<PullResponse>;
}

export interface MediaApi {
  uploadMedia(key: string, bytes: ArrayBuffer): Promise<void>;
  downloadMedia(key: string): Promise<ArrayBuffer>;
}

/** The routes that need a session token. */
export interface AccountApi extends SyncApi, MediaApi {
  requestCode(phone: string, purpose: 'referral' | 'account_deletion'): Promise<void>;
  activateReferral(phone: string, code: string): Promise<Schemas['Referral']>;
  redeemReferralCode(code: string): Promise<void>;
  registerDevice(device: Device): Promise<void>;
  deleteAccount(code: string): Promise<void>;
  signOut(): Promise<void>;
}

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  requestSignInCode(phone: string): Promise<void>;
  signIn(phone: string, code: string): Promise<SignInResponse>;
  /** False for an account that the server merely lacks, as after a restore. */
  isAccountDeleted(userId: string): Promise<boolean>;
  authorize(token: string): AccountApi;
  /** Calls `listener` when any route answers 401 to `token`. */
  onUnauthorized(listener: (token: string) => void): Unsubscribe;
}

export function createApiClient(baseUrl: string): ApiClient {
  const unauthorizedTokens = createEmitter<string>();

  function createHttpClient(token?: string): AxiosInstance {
    const client = create({
      baseURL: baseUrl,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: REQUEST_TIMEOUT_MS,
    });
    client.interceptors.response.use(rejectWebPage, (error: unknown) => {
      const apiError = toApiError(error);
      if (token && apiError.status === 401) unauthorizedTokens.emit(token);
      throw apiError;
    });
    return client;
  }

  const http = createHttpClient();
  return {
    requestSignInCode: async (phone) => {
      await http.post('/auth/code', { phone });
    },
    signIn: async (phone, code) => (await http.post<SignInResponse>('/auth/verify', { phone, code })).data,
    isAccountDeleted: async (userId) =>
      (await http.get<Schemas['AccountStatus']>('/account/status', { params: { userId } })).data.isDeleted,
    authorize: (token) => createAccountApi(createHttpClient(token)),
    onUnauthorized: unauthorizedTokens.subscribe,
  };
}

function createAccountApi(http: AxiosInstance): AccountApi {
  return {
    pushChanges: async (changes) => (await http.post<PushResponse>('/sync/push', { changes })).data,
    pullRecords: async (cursor) =>
      (await http.get<PullResponse>('/sync/pull', { params: { since: cursor } })).data,
    uploadMedia: async (key, bytes) => {
      await http.put(`/media/${key}`, bytes, {
        headers: { 'Content-Type': 'image/jpeg' },
        timeout: MEDIA_TIMEOUT_MS,
      });
    },
    downloadMedia: async (key) =>
      (
        await http.get<ArrayBuffer>(`/media/${key}`, {
          responseType: 'arraybuffer',
          timeout: MEDIA_TIMEOUT_MS,
        })
      ).data,
    requestCode: async (phone, purpose) => {
      await http.post('/auth/code', { phone, purpose });
    },
    activateReferral: async (phone, code) =>
      (await http.post<Schemas['Referral']>('/auth/verify', { phone, code, purpose: 'referral' })).data,
    redeemReferralCode: async (code) => {
      await http.post('/referral/redeem', { code });
    },
    registerDevice: async (device) => {
      await http.put('/devices', device);
    },
    deleteAccount: async (code) => {
      await http.post('/account/delete', { code });
    },
    signOut: async () => {
      await http.post('/auth/sign-out');
    },
  };
}

/** A captive portal or a maintenance page can answer 200 to a request that never reached the server. */
function rejectWebPage(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new ApiError('unexpected_response', response.status);
  }
  return response;
}
