import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { BackButton } from '@/components/screen/BackButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenBody } from '@/components/screen/ScreenBody';
import { useScreenInsets } from '@/components/screen/screenInsets';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { EmptyState } from '@/components/states/EmptyState';
import { TextField } from '@/components/TextField';
import { SearchResults } from '@/features/inbox/components/SearchResults';
import { useDebouncedValue } from '@/features/inbox/hooks/useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 200;

export function SearchScreen(): ReactElement {
    const { t } = useTranslation('inbox');
    const { bottom } = useScreenInsets();
    const [text, setText] = useState('');
    const searchText = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);

    return (
        <Screen>
            <Box
                flexDirection="row"
                alignItems="center"
                gap="s"
                paddingHorizontal="l"
                paddingBottom="s"
            >
                <BackButton />
                <Box flex={1}>
                    <TextField
                        label={t('search.placeholder')}
                        isLabelHidden
                        icon={Search}
                        placeholder={t('search.placeholder')}
                        value={text}
                        onChangeText={setText}
                        action={
                            text
                                ? { label: t('search.clear'), onPress: () => setText('') }
                                : undefined
                        }
                        maxLength={MAX_SEARCH_LENGTH}
                        autoFocus
                        autoCapitalize="none"
                        autoCorrect={false}
                        enterKeyHint="search"
                    />
                </Box>
            </Box>
            <ScreenBody bottomInset={bottom}>
                {searchText ? (
                    <SearchResults searchText={searchText} />
                ) : (
                    <ScrollBody>
                        <EmptyState
                            icon={Search}
                            title={t('search.introTitle')}
                            message={t('search.introMessage')}
                        />
                    </ScrollBody>
                )}
            </ScreenBody>
        </Screen>
    );
}
