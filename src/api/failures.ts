import { isAxiosError } from 'axios';
import type { ErrorResponse } from '../generated/api';

/** Any failure, in the one shape that the app handles. */
export interface Failure {
  code: string;
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  fieldErrors: Record<string, string>;
}

export function classifyFailure(error: unknown): Failure {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    const { code = 'unknown', status = null, fieldErrors = {} }: Partial<Failure> = Object(error);
    return { code, status, fieldErrors };
  }
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return { code: isTimeout ? 'timeout' : 'network', status: null, fieldErrors: {} };
  }
  const { status, data } = error.response;
  return { code: data?.code ?? 'unknown', status, fieldErrors: data?.fieldErrors ?? {} };
}

/** A refusal that concerns the account, not the request. Sync pauses and loses nothing. */
export function isAccountRefusal({ status, code }: Failure): boolean {
  return status === 401 || code === 'plan_inactive' || code === 'account_suspended';
}

/** A refusal of the request itself, which sending it again will not change. */
export function isRequestRefusal(failure: Failure): boolean {
  const { status } = failure;
  const isTransient = status === null || status >= 500 || status === 408 || status === 429;
  return !isTransient && !isAccountRefusal(failure);
}
