import type { DeliveryFailureCause } from '../deliveries/deliveryTables.js';
import type { Issue } from '../issues/issueTables.js';
import type { PushMessage } from './pushSender.js';

const DEFAULT_ADVICE = 'Open Inkfold to send it again.';

const ADVICE_BY_FAILURE_CAUSE: Partial<Record<DeliveryFailureCause, string>> = {
    link_revoked: 'It is no longer linked. Link it again, then send the issue again.',
    device_unlinked: 'It was unlinked before the issue went out.',
    address_rejected: 'Its e-mail address was refused. Check the address under Devices.',
    too_large: 'The issue is too large for it. Try one with fewer articles.',
};

export const NOTHING_TO_SEND_MESSAGE: PushMessage = {
    title: 'Nothing to send',
    body: 'There were no queued or unread articles for this issue.',
    data: { kind: 'schedule' },
};

export const SCHEDULE_PAUSED_MESSAGE: PushMessage = {
    title: 'Your scheduled issue wasn’t sent',
    body: 'Your subscription has ended. Renew it and your issues will carry on.',
    data: { kind: 'schedule' },
};

export function createIssueReadyMessage(issue: Issue): PushMessage {
    return {
        title: `${issue.title} is ready`,
        body: `${issue.totalMinutes} min of reading is waiting in Inkfold.`,
        data: { kind: 'issue', issueId: issue.id },
    };
}

export function createBuildFailedMessage(issue: Issue): PushMessage {
    return {
        title: `${issue.title} couldn’t be built`,
        body: 'Its articles are back where they were, so you can try again.',
        data: { kind: 'issue', issueId: issue.id },
    };
}

export function createDeliveryFailedMessage(
    issue: Issue,
    targetName: string,
    failureCause: DeliveryFailureCause,
): PushMessage {
    return {
        title: `${issue.title} didn’t reach your ${targetName}`,
        body: ADVICE_BY_FAILURE_CAUSE[failureCause] ?? DEFAULT_ADVICE,
        data: { kind: 'issue', issueId: issue.id },
    };
}
