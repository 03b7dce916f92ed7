import { authErrors } from '@/i18n/resources/en/errorCodes/authErrors';
import { billingErrors } from '@/i18n/resources/en/errorCodes/billingErrors';
import { commonErrors } from '@/i18n/resources/en/errorCodes/commonErrors';
import { devicesErrors } from '@/i18n/resources/en/errorCodes/devicesErrors';
import { inboxErrors } from '@/i18n/resources/en/errorCodes/inboxErrors';
import { issuesErrors } from '@/i18n/resources/en/errorCodes/issuesErrors';
import { libraryErrors } from '@/i18n/resources/en/errorCodes/libraryErrors';
import { sourcesErrors } from '@/i18n/resources/en/errorCodes/sourcesErrors';

export const errors = {
    general: 'Something went wrong. Please try again.',
    connection: 'Couldn’t reach Inkfold. Check your connection and try again.',
    codes: {
        ...authErrors,
        ...billingErrors,
        ...commonErrors,
        ...devicesErrors,
        ...inboxErrors,
        ...issuesErrors,
        ...libraryErrors,
        ...sourcesErrors,
    },
} as const;
