import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import { FormHeading } from '@/components/FormHeading';
import { InstructionList } from '@/components/InstructionList';
import { OnlineButton } from '@/components/OnlineButton';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/toast/showToast';
import { useFormError } from '@/components/useFormError';
import { useLinkDeviceMutation } from '@/features/devices/hooks/deviceQueries';
import { REMARKABLE_PAIRING_URL } from '@/features/devices/vendorUrls';

export function LinkTabletScreen(): ReactElement {
    const { t } = useTranslation('devices');
    const navigation = useNavigation();
    const linkMutation = useLinkDeviceMutation();
    const [errorMessage, setErrorMessage] = useFormError();
    const [code, setCode] = useState('');

    function changeCode(nextCode: string): void {
        setErrorMessage(null);
        setCode(nextCode);
    }

    function confirmLink(): void {
        showToast({ message: t('linkTablet.linked'), tone: 'success' });
        if (navigation.isFocused()) navigation.goBack();
    }

    function submitCode(): void {
        // A code works once, so a second request would report a failure after a successful link.
        if (linkMutation.isPending) return;
        if (!code.trim()) return setErrorMessage(t('linkTablet.codeRequired'));

        setErrorMessage(null);
        linkMutation
            .mutateAsync({ kind: 'tablet', code }, { onSuccess: confirmLink })
            .catch((error) => setErrorMessage(getErrorMessage(error)));
    }

    return (
        <StackScreen
            title={t('linkTablet.title')}
            footer={
                <OnlineButton
                    label={t('linkTablet.submit')}
                    isLoading={linkMutation.isPending}
                    onPress={submitCode}
                />
            }
        >
            <ScrollBody>
                <FormHeading title={t('linkTablet.heading')} message={t('linkTablet.message')} />
                <TextField
                    label={t('linkTablet.codeLabel')}
                    icon={KeyRound}
                    placeholder={t('linkTablet.codePlaceholder')}
                    errorMessage={errorMessage}
                    value={code}
                    onChangeText={changeCode}
                    autoComplete="off"
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="done"
                    onSubmitEditing={submitCode}
                />
                <InstructionList
                    {...t('linkTablet.instructions', { returnObjects: true })}
                    url={REMARKABLE_PAIRING_URL}
                />
            </ScrollBody>
        </StackScreen>
    );
}
