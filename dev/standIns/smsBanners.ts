import type { ApiClient } from '@/api/apiClient';

import { activeBanner, dismissBanner } from './systemState';

const BANNER_DURATION_MS = 30_000;

interface SmsInbox {
  readonly messages: readonly { readonly text: string }[];
}

/** Wraps `api` so that each code from the fake SMS gateway appears as an incoming text until it is used. */
export function addSmsBanners(api: ApiClient, apiUrl: string): ApiClient {
  async function showLatestMessage(phone: string): Promise<void> {
    const response = await fetch(new URL(`/dev/sms?to=${encodeURIComponent(phone)}`, apiUrl).href);
    // A server with a real SMS gateway has no inbox route.
    const { messages }: SmsInbox = response.ok ? await response.json() : { messages: [] };
    const message = messages.at(-1);
    if (message) {
      activeBanner.setValue({
        appName: 'Messages',
        icon: 'message-text',
        title: 'Text message',
        body: message.text,
        durationMs: BANNER_DURATION_MS,
      });
    }
  }

  async function dismissOnSuccess<Result>(verification: Promise<Result>): Promise<Result> {
    const result = await verification;
    dismissBanner();
    return result;
  }

  return {
    ...api,
    requestSignInCode: (phone) => api.requestSignInCode(phone).then(() => showLatestMessage(phone)),
    signIn: (phone, code) => dismissOnSuccess(api.signIn(phone, code)),
    authorize: (token) => {
      const accountApi = api.authorize(token);
      return {
        ...accountApi,
        requestCode: (phone, purpose) =>
          accountApi.requestCode(phone, purpose).then(() => showLatestMessage(phone)),
        activateReferral: (phone, code) => dismissOnSuccess(accountApi.activateReferral(phone, code)),
        deleteAccount: (code) => dismissOnSuccess(accountApi.deleteAccount(code)),
      };
    },
  };
}
