import { ApiError } from '@/api/apiError';
import { formatCount } from '@/utils/text';

import { getSaveErrorMessage } from '../saveErrorMessage';

/** Completes "… needs a connection". */
export type RequestSubject = 'Sign-in' | 'Activation' | 'Deleting your account' | 'Checking a referral code';

export function formatOfflineMessage(subject: RequestSubject): string {
  return `${subject} needs a connection`;
}

function formatRetryAdvice({ retryAfterSeconds }: ApiError): string {
  if (retryAfterSeconds === null) return 'Try again later.';
  return `Wait ${formatCount(Math.ceil(retryAfterSeconds / 60), 'minute')}, then try again.`;
}

/** Returns the text that the keeper sees after a failed request. */
export function getRequestErrorMessage(error: unknown, subject: RequestSubject): string {
  if (!(error instanceof ApiError)) return getSaveErrorMessage(error);
  switch (error.code) {
    case 'unreachable':
      return formatOfflineMessage(subject);
    case 'wrong_code':
      return 'Wrong code. Check the text message and try again.';
    case 'code_expired':
      return 'Code expired. Ask for a new one.';
    case 'too_many_attempts':
      return `Too many tries. ${formatRetryAdvice(error)}`;
    case 'rate_limited':
      return `Too many codes requested. ${formatRetryAdvice(error)}`;
    case 'sms_unavailable':
      return 'We couldn’t send the text message. Try again in a few minutes.';
    case 'invalid_phone':
      return 'We can’t text that number. Check the country and the digits.';
    case 'referral_code_invalid':
      return 'That referral code is unknown or not active yet.';
    case 'referral_own_code':
      return 'You can’t use your own referral code.';
    case 'referral_already_redeemed':
      return 'You have already used a referral code. Clear this one to continue.';
    case 'referral_phone_in_use':
      return 'This number is already tied to another active referral.';
    default:
      return 'Something went wrong on our side. Try again in a few minutes.';
  }
}
