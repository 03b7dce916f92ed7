import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { CopyField } from '@/components/CopyField';
import { InstructionList } from '@/components/InstructionList';
import { Notice } from '@/components/Notice';
import { OnlineButton } from '@/components/OnlineButton';
import { QueryFallback } from '@/components/states/QueryFallback';
import { Skeleton } from '@/components/states/Skeleton';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import { MailInStep } from '@/features/devices/components/MailInStep';
import { useSendTestPageMutation } from '@/features/devices/hooks/deviceQueries';
import { AMAZON_DEVICES_URL } from '@/features/devices/vendorUrls';
import { sizes } from '@/theme/theme';

interface ApprovalStepProps {
    device: Device;
    onChangeAddress: () => void;
    onTestPageSent: () => void;
    onSkip: () => void;
}

export function ApprovalStep({
    device,
    onChangeAddress,
    onTestPageSent,
    onSkip,
}: ApprovalStepProps): ReactElement {
    const { t } = useTranslation('devices');
    const accountQuery = useAccountQuery();
    const testMutation = useSendTestPageMutation();
    const vendor = device.name === 'Kindle' ? 'amazon' : 'other';

    return (
        <MailInStep
            stepName="approval"
            deviceName={device.name}
            title={t(`approval.${vendor}.title`)}
            message={t('approval.message', { name: device.name })}
            footer={
                <OnlineButton
                    label={t('deviceMenu.sendTestPage')}
                    isLoading={testMutation.isPending}
                    onPress={() => testMutation.mutate(device, { onSuccess: onTestPageSent })}
                />
            }
        >
            {accountQuery.data ? (
                <CopyField
                    label={t('approval.senderAddress')}
                    value={accountQuery.data.senderAddress}
                />
            ) : (
                <QueryFallback query={accountQuery} skeleton={<Skeleton height={sizes.button} />} />
            )}
            <InstructionList
                {...t(`approval.${vendor}.instructions`, { returnObjects: true })}
                url={vendor === 'amazon' ? AMAZON_DEVICES_URL : undefined}
            />
            <Notice
                message={t('approval.recipient', { address: device.address ?? device.name })}
                action={{ label: t('approval.changeAddress'), onPress: onChangeAddress }}
            />
            <Button label={t('approval.skip')} variant="text" isCompact onPress={onSkip} />
        </MailInStep>
    );
}
