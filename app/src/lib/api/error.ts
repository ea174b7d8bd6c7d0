import { i18n } from '~/lib/i18n';

/** A request that failed. `message` is fit to show; `status` is 0 when no answer came. */
export class ApiError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
  }
}

export function statusOf(error: unknown): number | undefined {
  return error instanceof ApiError ? error.status : undefined;
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('common.failure.unknown');
}
