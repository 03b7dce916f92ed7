import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { BackButton } from '@/components/screen/BackButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenBody } from '@/components/screen/ScreenBody';
import { useScreenInsets } from '@/components/screen/screenInsets';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { SearchField } from '@/components/SearchField';
import { EmptyState } from '@/components/states/EmptyState';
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
                    <SearchField
                        label={t('search.label')}
                        value={text}
                        onChangeText={setText}
                        maxLength={MAX_SEARCH_LENGTH}
                        autoFocus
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
