import type { ErrorMessages } from '@/i18n/errorMessages';

export const issuesErrors = {
    queue_empty: 'Queue at least one article first.',
    issue_not_ready: 'This issue isn’t ready yet.',
    daily_issue_limit_reached: 'You’ve reached the limit of 50 issues a day.',
} satisfies ErrorMessages;
