import { useState, type ReactElement } from 'react';

import type { Device } from '@/api/generated/schema';
import { AddressStep } from '@/features/devices/components/AddressStep';
import { ApprovalStep } from '@/features/devices/components/ApprovalStep';
import { ConfirmationStep } from '@/features/devices/components/ConfirmationStep';

export function LinkMailInScreen(): ReactElement {
    const [device, setDevice] = useState<Device | null>(null);
    const [isTestPageSent, setIsTestPageSent] = useState(false);

    if (!device) return <AddressStep onLinked={setDevice} />;
    if (!isTestPageSent) {
        return (
            <ApprovalStep
                device={device}
                onChangeAddress={() => setDevice(null)}
                onTestPageSent={() => setIsTestPageSent(true)}
            />
        );
    }
    return <ConfirmationStep device={device} onRepeatApproval={() => setIsTestPageSent(false)} />;
}
