import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseLink } from '@/api/generated/parseLink';
import { Button } from '@/components/Button';
import { LinkField } from '@/features/items/components/LinkField';
import { saveLink } from '@/features/items/saveLink';

interface AddLinkFormProps {
    text: string;
    onChangeText: (text: string) => void;
    onSaved: () => void;
}

export function AddLinkForm({ text, onChangeText, onSaved }: AddLinkFormProps): ReactElement {
    const { t } = useTranslation(['inbox', 'errors']);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    async function submitLink(): Promise<void> {
        const url = parseLink(text);
        if (!url) {
            setErrorMessage(t(text.trim() ? 'errors:codes.invalid_url' : 'add.link.required'));
        } else if (await saveLink(url)) {
            onChangeText('');
            onSaved();
        }
    }

    return (
        <>
            <LinkField
                label={t('add.link.label')}
                icon={Link}
                placeholder={t('add.link.placeholder')}
                hint={t('add.link.hint')}
                value={text}
                onChangeText={onChangeText}
                errorMessage={errorMessage}
                onChangeErrorMessage={setErrorMessage}
                onSubmitEditing={submitLink}
            />
            <Button label={t('add.link.submit')} onPress={submitLink} />
        </>
    );
}
