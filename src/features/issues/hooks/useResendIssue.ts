import { useTranslation } from 'react-i18next';

import type { Device, Issue } from '@/api/generated/schema';
import { showToast } from '@/components/toast/showToast';
import { useSubscriptionGate } from '@/features/billing/hooks/useSubscriptionGate';
import { useResendIssueMutation } from '@/features/issues/hooks/issueMutations';

/** Returns `resendIssue`, which passes the subscription gate first. */
export function useResendIssue(): (issue: Issue, device: Device) => void {
    const { t } = useTranslation('issues');
    const requireSubscription = useSubscriptionGate();
    const resendMutation = useResendIssueMutation();

    return (issue, { kind, name }) => {
        if (resendMutation.isPending) return;

        const message = t('issueMenu.resent', { title: issue.title, name });
        requireSubscription(() =>
            resendMutation.mutate(
                { issueId: issue.id, target: kind },
                { onSuccess: () => showToast({ message }) },
            ),
        );
    };
}
