import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { getErrorMessage } from '@/api/getErrorMessage';
import { Button } from '@/components/Button';
import { FormHeading } from '@/components/FormHeading';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';
import { TextField } from '@/components/TextField';
import { useRequestCodeMutation } from '@/features/auth/hooks/authMutations';
import type { RootScreenProps } from '@/navigation/routes';

export function EmailSignInScreen({
    navigation,
    route,
}: RootScreenProps<'EmailSignIn'>): ReactElement {
    const { t } = useTranslation('auth');
    const linkToken = route.params?.linkToken;
    const [text, setText] = useState(route.params?.email ?? '');
    const requestCode = useRequestCodeMutation();

    function changeText(nextText: string): void {
        setText(nextText);
        if (requestCode.isError) requestCode.reset();
    }

    function submitEmail(): void {
        if (requestCode.isPending) return;
        const email = text.trim();
        requestCode.mutate(email, {
            onSuccess: () => navigation.navigate('CodeEntry', { email, linkToken }),
        });
    }

    function describeError(error: Error): string {
        // The address is the request's only field.
        const isEmailInvalid = hasErrorCode(error, 'invalid_request');
        return isEmailInvalid ? t('emailSignIn.invalidEmail') : getErrorMessage(error);
    }

    return (
        <StackScreen
            title={t('emailSignIn.title')}
            footer={
                <Button
                    label={t('emailSignIn.submit')}
                    isLoading={requestCode.isPending}
                    onPress={submitEmail}
                />
            }
        >
            <ScrollBody>
                <FormHeading
                    title={t(linkToken ? 'emailSignIn.linkHeading' : 'emailSignIn.heading')}
                    message={t(linkToken ? 'emailSignIn.linkMessage' : 'emailSignIn.message')}
                />
                <TextField
                    label={t('emailSignIn.label')}
                    icon={Mail}
                    placeholder={t('emailSignIn.placeholder')}
                    value={text}
                    onChangeText={changeText}
                    onSubmitEditing={submitEmail}
                    errorMessage={requestCode.error && describeError(requestCode.error)}
                    autoFocus
                    autoCapitalize="none"
                    autoComplete="email"
                    autoCorrect={false}
                    keyboardType="email-address"
                    returnKeyType="send"
                    submitBehavior="submit"
                />
            </ScrollBody>
        </StackScreen>
    );
}
