import { getStringAsync } from 'expo-clipboard';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseLink } from '@/api/generated/parseLink';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { saveLink } from '@/features/items/saveLink';

interface AddLinkFormProps {
    text: string;
    onChangeText: (text: string) => void;
    onSaved: () => void;
}

export function AddLinkForm({ text, onChangeText, onSaved }: AddLinkFormProps): ReactElement {
    const { t } = useTranslation(['inbox', 'common', 'errors']);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    function changeText(nextText: string): void {
        setErrorMessage(null);
        onChangeText(nextText);
    }

    async function pasteText(): Promise<void> {
        // The user can refuse access to the clipboard.
        const clipboardText = await getStringAsync().catch(() => '');
        if (clipboardText) changeText(parseLink(clipboardText) ?? clipboardText);
        else setErrorMessage(t('add.link.emptyClipboard'));
    }

    async function submitLink(): Promise<void> {
        const url = parseLink(text);
        if (!url) {
            setErrorMessage(t(text.trim() ? 'errors:codes.invalid_url' : 'add.link.required'));
        } else if (await saveLink(url)) {
            changeText('');
            onSaved();
        }
    }

    return (
        <>
            <TextField
                label={t('add.link.label')}
                isLabelHidden
                icon={Link}
                placeholder={t('add.link.placeholder')}
                value={text}
                onChangeText={changeText}
                action={{ label: t('common:actions.paste'), onPress: pasteText }}
                errorMessage={errorMessage}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="done"
                onSubmitEditing={submitLink}
            />
            <Button label={t('add.link.submit')} onPress={submitLink} />
        </>
    );
}
