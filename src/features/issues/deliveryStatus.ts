import type { Delivery, DeliveryFailureCause, Device, Issue } from '@/api/generated/schema';
import { formatTime } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import type { Tone } from '@/theme/theme';

const t = i18n.getFixedT(null, 'issues');

const BROKEN_LINK_CAUSES: DeliveryFailureCause[] = [
    'link_revoked',
    'device_unlinked',
    'address_rejected',
];

interface DeliveryStatus {
    label: string;
    tone: Tone;
}

interface DeliveryProblem {
    message: string;
    remedy: { kind: 'link' | 'resend'; label: string } | null;
}

export function getTargetName({ target, targetName }: Delivery): string {
    return target === 'app' ? t('delivery.app') : targetName;
}

export function getDeliveryStatus(
    delivery: Delivery,
    issueStatus: Issue['status'],
): DeliveryStatus {
    const { status, target, nextAttemptAt } = delivery;
    if (status === 'failed') return { label: t('delivery.failed'), tone: 'error' };
    if (status === 'sent') {
        return { label: t(target === 'app' ? 'delivery.ready' : 'delivery.sent'), tone: 'success' };
    }
    if (nextAttemptAt) {
        return {
            label: t('delivery.retrying', { time: formatTime(nextAttemptAt) }),
            tone: 'accent',
        };
    }
    return issueStatus === 'building' || target === 'app'
        ? { label: t('delivery.waiting'), tone: 'neutral' }
        : { label: t('delivery.sending'), tone: 'accent' };
}

/** Explains the latest failed attempt. `device` is the one that is now linked for its target. */
export function getDeliveryProblem(
    delivery: Delivery,
    device: Device | undefined,
): DeliveryProblem | null {
    const { error, status, nextAttemptAt, targetName: name } = delivery;
    const isAttemptRunning = status === 'pending' && !nextAttemptAt;
    if (!error || error === 'build_failed' || isAttemptRunning) return null;

    const message = t(`failureCauses.${error}`, { name });
    if (error === 'too_large') return { message, remedy: null };
    if (device?.status !== 'linked') {
        const label = t(
            error === 'address_rejected' ? 'remedies.checkAddress' : 'remedies.linkAgain',
        );
        return { message, remedy: { kind: 'link', label } };
    }
    return {
        message: BROKEN_LINK_CAUSES.includes(error)
            ? t('remedies.relinked', { name: device.name })
            : message,
        remedy: {
            kind: 'resend',
            label: t(nextAttemptAt ? 'remedies.retryNow' : 'remedies.sendAgain'),
        },
    };
}
