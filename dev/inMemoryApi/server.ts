import type { AccountApi, ApiClient } from '@/api/apiClient';
import { ApiError } from '@/api/apiError';
import type { Referral } from '@/models/records';
import { createEmitter } from '@/utils/emitter';

import { createInMemorySyncStore, type InMemorySyncStore } from './syncStore';

/** The only code that the in-memory server accepts. */
export const IN_MEMORY_CODE = '246810';
export const IN_MEMORY_REFERRAL_CODE = 'K7MQ4TXA';

export interface InMemoryAccount {
  readonly userId: string;
  readonly phone: string;
  readonly tokens: Set<string>;
  readonly syncStore: InMemorySyncStore;
  readonly media: Map<string, ArrayBuffer>;
  /** Writes the account's referral, as only the server can. */
  updateReferral(changes: Partial<Referral>): Referral;
}

type RouteName = keyof AccountApi | Exclude<keyof ApiClient, 'authorize' | 'onUnauthorized'>;

export interface InMemoryServer {
  readonly client: ApiClient;
  readonly accountsByPhone: Map<string, InMemoryAccount>;
  /** A route that has an entry here rejects with it. */
  readonly routeErrors: Map<RouteName, ApiError>;
  readonly requestLog: RouteName[];
  isReachable: boolean;
  epoch: string;
}

/** Stands in for the whole HTTP API in the app's tests. */
export function createInMemoryServer(createId: () => string): InMemoryServer {
  const unauthorizedTokens = createEmitter<string>();
  const deletedUserIds = new Set<string>();
  const server: InMemoryServer = {
    accountsByPhone: new Map(),
    routeErrors: new Map(),
    requestLog: [],
    isReachable: true,
    epoch: createId(),
    client: {
      requestSignInCode: async () => receiveRequest('requestSignInCode'),
      signIn: async (phone, code) => {
        receiveRequest('signIn');
        verifyCode(code);
        const existingAccount = server.accountsByPhone.get(phone);
        const account = existingAccount ?? createAccount(phone);
        const token = createId();
        account.tokens.add(token);
        const serverTime = new Date().toISOString();
        const user = { id: account.userId, phone, createdAt: serverTime };
        return { token, isNew: !existingAccount, user, epoch: server.epoch, serverTime };
      },
      isAccountDeleted: async (userId) => {
        receiveRequest('isAccountDeleted');
        return deletedUserIds.has(userId);
      },
      authorize: createAccountApi,
      onUnauthorized: unauthorizedTokens.subscribe,
    },
  };

  function createAccount(phone: string): InMemoryAccount {
    const syncStore = createInMemorySyncStore(() => server.epoch);
    const userId = createId();
    let referral = buildInactiveReferral(userId);
    const account: InMemoryAccount = {
      userId,
      phone,
      tokens: new Set(),
      syncStore,
      media: new Map(),
      updateReferral: (changes) => {
        const updatedAtMs = Math.max(Date.now(), Date.parse(referral.updatedAt) + 1);
        referral = { ...referral, ...changes, updatedAt: new Date(updatedAtMs).toISOString() };
        syncStore.putRecord({ entity: 'referral', record: referral });
        return referral;
      },
    };
    syncStore.putRecord({ entity: 'referral', record: referral });
    server.accountsByPhone.set(phone, account);
    return account;
  }

  function receiveRequest(route: RouteName): void {
    server.requestLog.push(route);
    const error = server.isReachable ? server.routeErrors.get(route) : new ApiError('unreachable');
    if (error) throw error;
  }

  function createAccountApi(token: string): AccountApi {
    function authenticateRequest(route: RouteName): InMemoryAccount {
      receiveRequest(route);
      const account = [...server.accountsByPhone.values()].find(({ tokens }) => tokens.has(token));
      if (account) return account;
      unauthorizedTokens.emit(token);
      throw new ApiError('unauthorized', 401);
    }

    return {
      pushChanges: async (changes) => authenticateRequest('pushChanges').syncStore.pushChanges(changes),
      pullRecords: async (cursor) => authenticateRequest('pullRecords').syncStore.pullRecords(cursor),
      uploadMedia: async (key, bytes) => void authenticateRequest('uploadMedia').media.set(key, bytes),
      downloadMedia: async (key) => {
        const bytes = authenticateRequest('downloadMedia').media.get(key);
        if (!bytes) throw new ApiError('not_found', 404);
        return bytes;
      },
      requestCode: async () => void authenticateRequest('requestCode'),
      activateReferral: async (_phone, code) => {
        const account = authenticateRequest('activateReferral');
        verifyCode(code);
        return account.updateReferral({ active: true, activatedAt: new Date().toISOString() });
      },
      redeemReferralCode: async () => void authenticateRequest('redeemReferralCode'),
      registerDevice: async () => void authenticateRequest('registerDevice'),
      deleteAccount: async (code) => {
        const { phone, userId } = authenticateRequest('deleteAccount');
        verifyCode(code);
        server.accountsByPhone.delete(phone);
        deletedUserIds.add(userId);
      },
      signOut: async () => void authenticateRequest('signOut').tokens.delete(token),
    };
  }

  return server;
}

function verifyCode(code: string): void {
  if (code !== IN_MEMORY_CODE) throw new ApiError('wrong_code', 400);
}

function buildInactiveReferral(userId: string): Referral {
  return {
    id: userId,
    code: IN_MEMORY_REFERRAL_CODE,
    active: false,
    activatedAt: null,
    referredCount: 0,
    updatedAt: new Date().toISOString(),
    deleted: false,
  };
}
