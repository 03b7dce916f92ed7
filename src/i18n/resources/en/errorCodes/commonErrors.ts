import type { ErrorMessages } from '@/i18n/errorMessages';

export const commonErrors = {
    invalid_request: 'That didn’t go through. Check what you entered and try again.',
    unauthorized: 'You’ve been signed out. Please sign in again.',
    forbidden: 'This account isn’t allowed to do that.',
    not_found: 'That’s no longer here. It may have been deleted.',
    request_too_large: 'That’s too much to send at once.',
    rate_limited: 'That’s a lot at once. Wait a minute and try again.',
    internal_error: 'Something went wrong on our side. Please try again.',
    not_configured: 'This isn’t available in Inkfold right now.',
    mail_unavailable: 'We couldn’t send the e-mail. Please try again in a moment.',
} satisfies ErrorMessages;
