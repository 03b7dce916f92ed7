import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { TextField } from '@/components/TextField';

interface SourceSearchFieldProps {
    text: string;
    onChangeText: (text: string) => void;
}

export function SourceSearchField({ text, onChangeText }: SourceSearchFieldProps): ReactElement {
    const { t } = useTranslation('sources');
    const clearAction = { label: t('search.clear'), onPress: () => onChangeText('') };

    return (
        <Box paddingHorizontal="l" paddingBottom="xs">
            <TextField
                label={t('search.label')}
                isLabelHidden
                icon={Search}
                placeholder={t('search.label')}
                value={text}
                onChangeText={onChangeText}
                action={text ? clearAction : undefined}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
            />
        </Box>
    );
}
