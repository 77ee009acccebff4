import {DatabaseError} from 'pg';

const FOREIGN_KEY_VIOLATION_CODE = '23503';

/** True when a query failed because its account no longer exists. Every foreign key refers to `accounts`. */
export function isDeletedAccountError(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof DatabaseError &&
    error.cause.code === FOREIGN_KEY_VIOLATION_CODE
  );
}
