import type { ReactElement } from 'react';

import { AddressStep } from '@/features/devices/components/AddressStep';
import { ApprovalStep } from '@/features/devices/components/ApprovalStep';
import { ConfirmationStep } from '@/features/devices/components/ConfirmationStep';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';

/** Each step is a screen on the stack, so that going back returns to the previous step. */
export function LinkMailInScreen({
    navigation,
    route,
}: RootScreenProps<'LinkMailIn'>): ReactElement {
    function pushStep(params: RootStackParamList['LinkMailIn']): void {
        // A response can arrive while this screen animates out.
        if (navigation.isFocused()) navigation.push('LinkMailIn', params);
    }

    if (!route.params) {
        return <AddressStep onLinked={(device) => pushStep({ stepName: 'approval', device })} />;
    }

    const { stepName, device } = route.params;
    return stepName === 'approval' ? (
        <ApprovalStep
            device={device}
            onChangeAddress={navigation.goBack}
            onTestPageSent={() => pushStep({ stepName: 'confirmation', device })}
            onSkip={() => navigation.pop(2)}
        />
    ) : (
        <ConfirmationStep
            device={device}
            onRepeatApproval={navigation.goBack}
            onDone={() => navigation.pop(3)}
        />
    );
}
