import type { ErrorMessages } from '@/i18n/errorMessages';

export const authErrors = {
    invalid_code: 'That code isn’t right. Check the e-mail and try again.',
    expired_code: 'That code has expired. Ask for a new one.',
    invalid_identity_token: 'We couldn’t confirm that sign-in. Please try again.',
    too_many_codes: 'You’ve asked for too many codes. Try again in an hour.',
    too_many_code_attempts: 'Too many tries. Ask for a new code.',
    provider_unavailable: 'That sign-in isn’t answering. Try again, or continue with e-mail.',
} satisfies ErrorMessages;
