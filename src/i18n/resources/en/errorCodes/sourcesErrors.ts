import type { ErrorMessages } from '@/i18n/errorMessages';

export const sourcesErrors = {
    already_followed: 'You already follow this feed.',
    folder_name_taken: 'You already have a folder with that name.',
    feed_not_found: 'We couldn’t find a feed at that address.',
    feed_too_large: 'That feed is too large. The limit is 20 MB.',
    feed_unreachable: 'That site isn’t answering. Check the address or try again later.',
    unsubscribe_failed: 'The publisher didn’t accept the request. Try again later, or mute it.',
} satisfies ErrorMessages;
