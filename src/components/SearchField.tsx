import Search from 'lucide-react-native/icons/search';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/TextField';

interface SearchFieldProps extends ComponentProps<typeof TextField> {
    value: string;
    onChangeText: (text: string) => void;
}

/** A field with a Clear action. Its `label` is also its placeholder. */
export function SearchField(fieldProps: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    const { label, value, onChangeText } = fieldProps;
    const clearAction = { label: t('actions.clear'), onPress: () => onChangeText('') };

    return (
        <TextField
            isLabelHidden
            icon={Search}
            placeholder={label}
            action={value ? clearAction : undefined}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            {...fieldProps}
        />
    );
}
