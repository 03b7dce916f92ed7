import { getStringAsync } from 'expo-clipboard';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseLink } from '@/api/generated/parseLink';
import { TextField } from '@/components/TextField';

interface LinkFieldProps extends ComponentProps<typeof TextField> {
    onChangeText: (text: string) => void;
    /** Receives a message when there is nothing to paste, and null when the text changes. */
    onChangeErrorMessage: (errorMessage: string | null) => void;
}

/** A field for a web address, with a Paste action. */
export function LinkField({
    onChangeText,
    onChangeErrorMessage,
    ...fieldProps
}: LinkFieldProps): ReactElement {
    const { t } = useTranslation(['inbox', 'common']);

    function changeText(text: string): void {
        onChangeErrorMessage(null);
        onChangeText(text);
    }

    async function pasteText(): Promise<void> {
        // The user can refuse access to the clipboard.
        const clipboardText = await getStringAsync().catch(() => '');
        if (clipboardText) changeText(parseLink(clipboardText) ?? clipboardText.trim());
        else onChangeErrorMessage(t('add.link.emptyClipboard'));
    }

    return (
        <TextField
            isLabelHidden
            onChangeText={changeText}
            action={{ label: t('common:actions.paste'), onPress: pasteText }}
            inputMode="url"
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            {...fieldProps}
        />
    );
}
