import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { StackScreen } from '@/components/screen/StackScreen';
import { SearchField } from '@/components/SearchField';
import { QueryState } from '@/components/states/QueryState';
import { TimeZoneList } from '@/features/account/components/TimeZoneList';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';

export function TimeZoneScreen(): ReactElement {
    const { t } = useTranslation('account');
    const accountQuery = useAccountQuery();
    const [query, setQuery] = useState('');

    return (
        <StackScreen title={t('timeZone.title')}>
            <Box paddingHorizontal="l" paddingBottom="s">
                <SearchField
                    label={t('timeZone.search')}
                    hint={t('timeZone.hint')}
                    value={query}
                    onChangeText={setQuery}
                />
            </Box>
            <QueryState query={accountQuery}>
                {({ timezone }) => <TimeZoneList selectedId={timezone} query={query} />}
            </QueryState>
        </StackScreen>
    );
}
