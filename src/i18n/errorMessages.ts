import type { ErrorCode } from '@/api/generated/schema';

/** Text for the user, by the server's error code. A code without an entry gets a general text. */
export type ErrorMessages = Partial<Record<ErrorCode, string>>;
