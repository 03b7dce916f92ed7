import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Subscription } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { LabeledAction } from '@/components/labeledAction';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { SwitchToAnnualForm } from '@/features/billing/components/SwitchToAnnualForm';
import { openStoreSubscriptions } from '@/features/billing/openStoreSubscriptions';
import { getPlanStatus, type PlanStatus } from '@/features/billing/planStatus';
import { formatDate } from '@/i18n/formatters';
import { openPaywall } from '@/navigation/navigationRef';
import type { Tone } from '@/theme/theme';

const STATUS_TONES: Record<PlanStatus, Tone> = {
    free: 'neutral',
    trial: 'success',
    renewing: 'success',
    complimentary: 'success',
    ending: 'neutral',
    grace: 'error',
    suspended: 'error',
    upcoming: 'accent',
    expired: 'error',
};

interface PlanCardProps {
    subscription: Subscription;
}

export function PlanCard({ subscription }: PlanCardProps): ReactElement {
    const { t } = useTranslation('billing');
    const switchSheet = useSheet();
    const { plan, store, billingPeriod, periodEndsAt } = subscription;
    const status = getPlanStatus(subscription);
    const canSubscribe = status === 'free' || status === 'expired';
    // A second store trial grants nothing, so it carries the name of the plan that follows it.
    const displayedPlan = status === 'upcoming' && billingPeriod ? billingPeriod : plan;

    function getAction(): LabeledAction | null {
        if (canSubscribe) return { label: t('planCard.actions.subscribe'), onPress: openPaywall };
        if (!store || status === 'upcoming') return null;

        const openStore = (): void => openStoreSubscriptions(store);
        if (status === 'grace') {
            return { label: t('planCard.actions.updatePayment'), onPress: openStore };
        }
        if (status === 'ending' || status === 'suspended') {
            return { label: t('planCard.actions.resume'), onPress: openStore };
        }
        if (billingPeriod === 'monthly') {
            return { label: t('planCard.actions.switchToAnnual'), onPress: switchSheet.open };
        }
        return null;
    }

    const action = getAction();

    return (
        <Card gap="m">
            <Box gap="xs">
                <Box
                    flexDirection="row"
                    flexWrap="wrap"
                    alignItems="center"
                    justifyContent="space-between"
                    columnGap="m"
                >
                    <Text role="heading" variant="itemTitle">
                        {t(`planCard.titles.${displayedPlan}`)}
                    </Text>
                    <StatusChip
                        label={t(`planCard.statuses.${status}.label`)}
                        tone={STATUS_TONES[status]}
                    />
                </Box>
                <Text variant="metadata">
                    {t(`planCard.statuses.${status}.detail`, {
                        date: periodEndsAt ? formatDate(periodEndsAt) : '',
                        period: billingPeriod ? t(`periods.${billingPeriod}`).toLowerCase() : '',
                    })}
                </Text>
            </Box>
            {canSubscribe && <Text>{t('planCard.freeHint')}</Text>}
            {action && <Button {...action} isCompact />}
            <BottomSheet {...switchSheet.props} title={t('switchToAnnual.title')}>
                <SwitchToAnnualForm isTrial={status === 'trial'} onClose={switchSheet.close} />
            </BottomSheet>
        </Card>
    );
}
