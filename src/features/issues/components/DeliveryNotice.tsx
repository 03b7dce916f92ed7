import type { ReactElement } from 'react';

import type { Delivery, Issue } from '@/api/generated/schema';
import { Notice } from '@/components/Notice';
import { useDevicesQuery } from '@/features/devices/hooks/deviceQueries';
import { useOpenLinkScreen } from '@/features/devices/hooks/useOpenLinkScreen';
import { getDeliveryProblem } from '@/features/issues/deliveryStatus';
import { useResendIssue } from '@/features/issues/hooks/useResendIssue';

interface DeliveryNoticeProps {
    issue: Issue;
    delivery: Delivery;
}

/** Shows the cause of a failed attempt with its remedy, or nothing if no attempt has failed. */
export function DeliveryNotice({ issue, delivery }: DeliveryNoticeProps): ReactElement | null {
    const openLinkScreen = useOpenLinkScreen();
    const resendIssue = useResendIssue();
    const devices = useDevicesQuery().data?.devices;
    const { target } = delivery;
    const device = devices?.find(({ kind }) => kind === target);
    const problem = getDeliveryProblem(delivery, device);
    if (!problem || target === 'app') return null;

    // The remedy depends on the state of the device, so it waits for the device list.
    const remedy = devices ? problem.remedy : null;

    const applyRemedy = (): void => {
        if (remedy?.kind === 'resend' && device) resendIssue(issue, device);
        else openLinkScreen(target);
    };

    return (
        <Notice
            tone="error"
            message={problem.message}
            action={remedy ? { label: remedy.label, onPress: applyRemedy } : undefined}
        />
    );
}
