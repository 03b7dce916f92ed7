import type { ReactElement } from 'react';

import { AddressStep } from '@/features/devices/components/AddressStep';
import { ApprovalStep } from '@/features/devices/components/ApprovalStep';
import { ConfirmationStep } from '@/features/devices/components/ConfirmationStep';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';

const STEP_NUMBERS = { approval: 2, confirmation: 3 };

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
    const popAllSteps = (): void => navigation.pop(STEP_NUMBERS[stepName]);
    return stepName === 'approval' ? (
        <ApprovalStep
            device={device}
            onChangeAddress={navigation.goBack}
            onTestPageSent={() => pushStep({ stepName: 'confirmation', device })}
            onSkip={popAllSteps}
        />
    ) : (
        <ConfirmationStep
            device={device}
            onRepeatApproval={navigation.goBack}
            onDone={popAllSteps}
        />
    );
}
