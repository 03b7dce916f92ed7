import type { ErrorMessages } from '@/i18n/errorMessages';

export const libraryErrors = {
    too_many_feeds: 'That list is too long. The limit is 5,000 feeds.',
    unsupported_import_format:
        'We don’t recognise that file. Choose an OPML file, or an export from Inkfold, Pocket, Instapaper, Readwise Reader, Omnivore or wallabag.',
} satisfies ErrorMessages;
