import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import { OnlineButton } from '@/components/OnlineButton';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import type { SheetProps } from '@/components/sheets/useSheet';
import { TextField } from '@/components/TextField';
import { useFormError } from '@/components/useFormError';

const MAX_NAME_LENGTHS = { folder: 40, source: 120 };

interface NameSheetProps<Result> extends SheetProps {
    title: string;
    resource: keyof typeof MAX_NAME_LENGTHS;
    currentName?: string;
    submitLabel?: string;
    mutation: UseMutationResult<Result, Error, string>;
    onSaved?: (result: Result) => void;
}

/** Names a folder or a source. The draft survives a dismissal and a failed request. */
export function NameSheet<Result>({
    resource,
    currentName = '',
    submitLabel,
    mutation,
    onSaved,
    ...sheetProps
}: NameSheetProps<Result>): ReactElement {
    const { t } = useTranslation(['sources', 'common']);
    const [draftName, setDraftName] = useState<string | null>(null);
    const [errorMessage, setErrorMessage] = useFormError(sheetProps.isOpen);
    const name = draftName ?? currentName;

    function changeName(nextName: string): void {
        setErrorMessage(null);
        setDraftName(nextName);
    }

    function finishForm(result: Result): void {
        sheetProps.onClose();
        onSaved?.(result);
    }

    function submitName(): void {
        if (mutation.isPending) return;
        if (!name.trim()) return setErrorMessage(t('name.required'));

        mutation
            .mutateAsync(name.trim(), { onSuccess: finishForm })
            .catch((error) => setErrorMessage(getErrorMessage(error)));
    }

    function resetForm(): void {
        setErrorMessage(null);
        if (!mutation.isSuccess) return;
        setDraftName(null);
        mutation.reset();
    }

    return (
        <BottomSheet {...sheetProps} onClosed={resetForm}>
            <TextField
                label={t(`name.${resource}`)}
                isLabelHidden
                placeholder={t(`name.${resource}`)}
                value={name}
                onChangeText={changeName}
                errorMessage={errorMessage}
                maxLength={MAX_NAME_LENGTHS[resource]}
                autoFocus
                selectTextOnFocus
                autoCapitalize="sentences"
                enterKeyHint="done"
                onSubmitEditing={submitName}
            />
            <OnlineButton
                label={submitLabel ?? t('common:actions.save')}
                isLoading={mutation.isPending}
                onPress={submitName}
            />
        </BottomSheet>
    );
}
