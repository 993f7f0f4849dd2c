export type OpenFailureCause = 'read_failed' | 'recovery_copy_failed' | 'newer_version' | 'locked';

/** Storage cannot be used. Nothing was written or removed. */
export class StorageAccessError extends Error {
  readonly code: OpenFailureCause;

  constructor(code: OpenFailureCause, message: string) {
    super(message);
    this.name = 'StorageAccessError';
    this.code = code;
  }
}

/** A record refers to content that an unreadable storage value held. */
export class MissingContentError extends Error {
  constructor(recordId: string) {
    super(`The stored content of record ${recordId} is missing or unreadable`);
    this.name = 'MissingContentError';
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
