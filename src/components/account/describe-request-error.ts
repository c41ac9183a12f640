import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { SAVE_FAILURE_MESSAGE, SAVE_FAILURE_TITLE } from '@/hooks/notices';
import { ApiError } from '@/services/api/api-error';
import { MS_PER_MINUTE } from '@/utils/time-units';

export interface ErrorText {
  title: string;
  message: string;
}

/** Returns a rider's words for a failed account request. */
export function describeRequestError(error: unknown): ErrorText {
  if (!(error instanceof ApiError))
    return { title: SAVE_FAILURE_TITLE, message: SAVE_FAILURE_MESSAGE };
  if (error.kind === 'offline') {
    return { title: 'Needs connection', message: 'Try again when you have signal.' };
  }
  if (error.kind === 'unauthorized') {
    return { title: 'You were signed out', message: 'Sign in and try again.' };
  }
  if (error.code === 'rate_limited') {
    const delayMs = Math.max(error.retryAfterMs ?? 0, MS_PER_MINUTE);
    const delayText = formatDistanceStrict(delayMs, 0, { roundingMethod: 'ceil' });
    return { title: 'Too many tries', message: `Try again in ${delayText}.` };
  }
  const title = error.code === 'mail_unavailable' ? 'Couldn’t send the email' : 'Server trouble';
  return { title, message: 'The problem is on our side. Try again in a few minutes.' };
}
