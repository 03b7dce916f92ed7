import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceName } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { FormHeading } from '@/components/FormHeading';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';

const STEP_NAMES = ['address', 'approval', 'confirmation'] as const;

interface MailInStepProps {
    stepName: (typeof STEP_NAMES)[number];
    deviceName: DeviceName;
    title: string;
    message: string;
    footer: ReactNode;
    children: ReactNode;
}

/** The layout of each step of linking a mail-in device. */
export function MailInStep({
    stepName,
    deviceName,
    title,
    message,
    footer,
    children,
}: MailInStepProps): ReactElement {
    const { t } = useTranslation('devices');
    const stepIndex = STEP_NAMES.indexOf(stepName);
    const label = t('linkMailIn.step', { number: stepIndex + 1, total: STEP_NAMES.length });

    return (
        <StackScreen title={t('linkMailIn.title', { name: deviceName })} footer={footer}>
            <ScrollBody>
                <Box aria-hidden flexDirection="row" gap="xs">
                    {STEP_NAMES.map((name, index) => (
                        <Box
                            key={name}
                            flex={1}
                            height={4}
                            borderRadius="round"
                            backgroundColor={index <= stepIndex ? 'accent' : 'track'}
                        />
                    ))}
                </Box>
                <FormHeading label={label} title={title} message={message} />
                {children}
            </ScrollBody>
        </StackScreen>
    );
}
