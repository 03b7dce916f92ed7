import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isTransientError } from '@/api/errors';
import { getErrorMessage } from '@/api/getErrorMessage';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { FormHeading } from '@/components/FormHeading';
import { playHaptic } from '@/components/haptics';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast/showToast';
import { CodeField } from '@/features/auth/components/CodeField';
import { ResendButton } from '@/features/auth/components/ResendButton';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/features/auth/hooks/authMutations';
import { CODE_LENGTH, findCode } from '@/features/auth/signInCode';
import type { RootScreenProps } from '@/navigation/routes';

function requiresNewCode(error: Error | null): boolean {
    return hasErrorCode(error, 'expired_code') || hasErrorCode(error, 'too_many_code_attempts');
}

export function CodeEntryScreen({ route }: RootScreenProps<'CodeEntry'>): ReactElement {
    const { t } = useTranslation(['auth', 'common']);
    const { email, linkToken } = route.params;
    const [code, setCode] = useState('');
    const [resendCount, setResendCount] = useState(0);
    const verifyCode = useVerifyCodeMutation();
    const requestCode = useRequestCodeMutation();
    const error = requestCode.error ?? verifyCode.error;

    function submitCode(completeCode: string): void {
        verifyCode.mutate(
            { email, code: completeCode, linkToken },
            {
                onError: (verificationError) => {
                    playHaptic('error');
                    if (!isTransientError(verificationError)) setCode('');
                },
            },
        );
    }

    function changeCode(nextCode: string): void {
        if (verifyCode.isPending) return;
        setCode(nextCode);
        verifyCode.reset();
        if (requestCode.isError) requestCode.reset();
        if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    }

    async function pasteCode(): Promise<void> {
        // The user can refuse access to the clipboard.
        const copiedCode = findCode(await getStringAsync().catch(() => ''));
        if (copiedCode) changeCode(copiedCode);
        else showToast({ message: t('codeEntry.nothingToPaste') });
    }

    function resendCode(): void {
        requestCode.mutate(email, {
            onSuccess: () => {
                changeCode('');
                setResendCount(resendCount + 1);
                showToast({ message: t('codeEntry.resent'), tone: 'success' });
            },
        });
    }

    return (
        <StackScreen title={t('codeEntry.title')}>
            <ScrollBody>
                <FormHeading
                    title={t('codeEntry.heading')}
                    message={t('codeEntry.message', { email })}
                />
                <CodeField
                    code={code}
                    errorMessage={error && getErrorMessage(error)}
                    onChange={changeCode}
                />
                {isTransientError(verifyCode.error) ? (
                    <Button label={t('common:actions.retry')} onPress={() => submitCode(code)} />
                ) : (
                    <Button
                        label={t(verifyCode.isPending ? 'codeEntry.verifying' : 'codeEntry.paste')}
                        icon={ClipboardPaste}
                        variant="secondary"
                        isLoading={verifyCode.isPending}
                        onPress={pasteCode}
                    />
                )}
                <Box alignItems="center" marginTop="s">
                    <Text variant="metadata" textAlign="center">
                        {t('codeEntry.hint')}
                    </Text>
                    <ResendButton
                        key={resendCount}
                        hasCountdown={!requiresNewCode(verifyCode.error)}
                        isLoading={requestCode.isPending}
                        onPress={resendCode}
                    />
                </Box>
            </ScrollBody>
        </StackScreen>
    );
}
