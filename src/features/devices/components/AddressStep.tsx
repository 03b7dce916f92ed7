import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated/schema';
import { getErrorMessage } from '@/api/getErrorMessage';
import { InstructionList } from '@/components/InstructionList';
import { OnlineButton } from '@/components/OnlineButton';
import { TextField } from '@/components/TextField';
import { useFormError } from '@/components/useFormError';
import { MailInStep } from '@/features/devices/components/MailInStep';
import { useDevicesQuery, useLinkDeviceMutation } from '@/features/devices/hooks/deviceQueries';
import { AMAZON_DEVICES_URL } from '@/features/devices/vendorUrls';

interface AddressStepProps {
    onLinked: (device: Device) => void;
}

export function AddressStep({ onLinked }: AddressStepProps): ReactElement {
    const { t } = useTranslation('devices');
    const linkedDevice = useDevicesQuery().data?.devices.find(({ kind }) => kind === 'mailin');
    const linkMutation = useLinkDeviceMutation();
    const [errorMessage, setErrorMessage] = useFormError();
    const [typedAddress, setTypedAddress] = useState<string | null>(null);
    const address = typedAddress ?? linkedDevice?.address ?? '';

    function changeAddress(nextAddress: string): void {
        setErrorMessage(null);
        setTypedAddress(nextAddress);
    }

    function submitAddress(): void {
        if (linkMutation.isPending) return;
        if (!address.trim()) return setErrorMessage(t('address.required'));

        setErrorMessage(null);
        linkMutation
            .mutateAsync({ kind: 'mailin', address }, { onSuccess: onLinked })
            .catch((error) => setErrorMessage(getErrorMessage(error)));
    }

    return (
        <MailInStep
            stepName="address"
            deviceName={linkedDevice?.name ?? 'Kindle'}
            title={t('address.title')}
            message={t('address.message')}
            footer={
                <OnlineButton
                    label={t('address.submit')}
                    isLoading={linkMutation.isPending}
                    onPress={submitAddress}
                />
            }
        >
            <TextField
                label={t('address.label')}
                icon={Mail}
                placeholder={t('address.placeholder')}
                hint={t('address.hint')}
                errorMessage={errorMessage}
                value={address}
                onChangeText={changeAddress}
                inputMode="email"
                // Autofill would offer the user's own address, not the device's.
                autoComplete="off"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="next"
                onSubmitEditing={submitAddress}
            />
            <InstructionList
                {...t('address.instructions', { returnObjects: true })}
                url={AMAZON_DEVICES_URL}
            />
        </MailInStep>
    );
}
