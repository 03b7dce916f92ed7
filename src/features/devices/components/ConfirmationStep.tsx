import MailCheck from 'lucide-react-native/icons/mail-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { MailInStep } from '@/features/devices/components/MailInStep';

interface ConfirmationStepProps {
    device: Device;
    onRepeatApproval: () => void;
    onDone: () => void;
}

export function ConfirmationStep({
    device: { name, address },
    onRepeatApproval,
    onDone,
}: ConfirmationStepProps): ReactElement {
    const { t } = useTranslation(['devices', 'common']);
    const tips = t('confirmation.tips', { returnObjects: true });

    return (
        <MailInStep
            stepName="confirmation"
            deviceName={name}
            title={t('confirmation.title', { name })}
            message={t('confirmation.message', { address: address ?? name })}
            footer={<Button label={t('common:actions.done')} onPress={onDone} />}
        >
            <RowGroup label={tips.label}>
                <Row {...tips.network} tile={Wifi} />
                <Row {...tips.verification} tile={MailCheck} />
                <Row {...tips.approval} tile={ShieldCheck} onPress={onRepeatApproval} />
            </RowGroup>
        </MailInStep>
    );
}
