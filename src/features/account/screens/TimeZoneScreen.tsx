import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { StackScreen } from '@/components/screen/StackScreen';
import { QueryState } from '@/components/states/QueryState';
import { TextField } from '@/components/TextField';
import { TimeZoneList } from '@/features/account/components/TimeZoneList';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';

export function TimeZoneScreen(): ReactElement {
    const { t } = useTranslation('account');
    const accountQuery = useAccountQuery();
    const [query, setQuery] = useState('');

    return (
        <StackScreen title={t('timeZone.title')}>
            <Box paddingHorizontal="l" paddingBottom="s">
                <TextField
                    label={t('timeZone.search')}
                    isLabelHidden
                    placeholder={t('timeZone.search')}
                    hint={t('timeZone.hint')}
                    icon={Search}
                    value={query}
                    onChangeText={setQuery}
                    autoCorrect={false}
                    clearButtonMode="while-editing"
                    returnKeyType="search"
                />
            </Box>
            <QueryState query={accountQuery}>
                {({ timezone }) => <TimeZoneList selectedId={timezone} query={query} />}
            </QueryState>
        </StackScreen>
    );
}
