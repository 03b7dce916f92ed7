import { ApiError, ConnectionError } from '@/api/errors';
import { i18n } from '@/i18n/i18n';

/** Returns text for the user. It never contains a status, a code or an exception message. */
export function getErrorMessage(error: unknown): string {
    if (error instanceof ConnectionError) return i18n.t('errors:connection');

    const generalMessage = i18n.t('errors:general');
    if (!(error instanceof ApiError) || !error.code) return generalMessage;

    return i18n.t(`errors:codes.${error.code}`, { defaultValue: generalMessage });
}
