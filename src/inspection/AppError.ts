import { i18n } from '@/lang';

import type { FailureReason } from './types';

/** A failure that the app can explain to the user by its `reason`. */
export class AppError extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function getFailureReason(error: unknown): FailureReason {
  return error instanceof AppError ? error.reason : 'unknown';
}

export function getFailureText(reason: FailureReason): string {
  // A newer server may send a reason that this version has no text for.
  return i18n.t([`errors.${reason}`, 'errors.unknown']);
}

export function getErrorText(error: unknown): string {
  return getFailureText(getFailureReason(error));
}
