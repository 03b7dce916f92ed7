import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import type { CreatedAssistantToken } from '@/api/generated/schema';
import { getErrorMessage } from '@/api/getErrorMessage';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { useFormError } from '@/components/useFormError';
import { useCreateTokenMutation } from '@/features/connections/hooks/assistantTokenQueries';

const MAX_NAME_LENGTH = 40;

interface CreateTokenFormProps {
    onCreated: (token: CreatedAssistantToken) => void;
    onClose: () => void;
}

export function CreateTokenForm({ onCreated, onClose }: CreateTokenFormProps): ReactElement {
    const { t } = useTranslation('connections');
    const [name, setName] = useState('');
    const [errorMessage, setErrorMessage] = useFormError();
    const createToken = useCreateTokenMutation();

    function changeName(nextName: string): void {
        setName(nextName);
        setErrorMessage(null);
    }

    async function submitName(): Promise<void> {
        if (createToken.isPending) return;
        if (!name.trim()) return setErrorMessage(t('create.nameRequired'));

        try {
            // Unlike a callback of `mutate`, this delivers the token even if the sheet has closed.
            onCreated(await createToken.mutateAsync(name.trim()));
            onClose();
        } catch (error) {
            // After this code, Paywall has opened behind the sheet.
            if (hasErrorCode(error, 'subscription_required')) onClose();
            else setErrorMessage(getErrorMessage(error));
        }
    }

    return (
        <>
            <TextField
                label={t('create.label')}
                placeholder={t('create.placeholder')}
                hint={t('create.hint')}
                errorMessage={errorMessage}
                value={name}
                onChangeText={changeName}
                onSubmitEditing={submitName}
                maxLength={MAX_NAME_LENGTH}
                autoFocus
                returnKeyType="done"
            />
            <Button
                label={t('create.submit')}
                isLoading={createToken.isPending}
                onPress={submitName}
            />
        </>
    );
}
