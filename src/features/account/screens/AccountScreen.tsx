import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/api/queryKeys';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { TabScreen } from '@/components/screen/TabScreen';
import { QueryFallback } from '@/components/states/QueryFallback';
import { AccountSections } from '@/features/account/components/AccountSections';
import { AccountSkeleton } from '@/features/account/components/AccountSkeleton';
import { SignOutRow } from '@/features/account/components/SignOutRow';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import { LegalLinks } from '@/features/billing/components/LegalLinks';

const DISPLAYED_QUERY_KEYS = [queryKeys.account, queryKeys.devices, queryKeys.assistantTokens];

export function AccountScreen(): ReactElement {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const accountQuery = useAccountQuery();
    const account = accountQuery.data;

    function refreshScreen(): Promise<unknown> {
        return Promise.all(
            DISPLAYED_QUERY_KEYS.map((queryKey) => queryClient.refetchQueries({ queryKey })),
        );
    }

    return (
        <TabScreen title={t('account.title')} subtitle={account?.email}>
            <ScrollBody onRefresh={refreshScreen}>
                {account ? (
                    <AccountSections account={account} />
                ) : (
                    <QueryFallback query={accountQuery} skeleton={<AccountSkeleton />} />
                )}
                <RowGroup>
                    <SignOutRow />
                    {account && (
                        <Row
                            title={t('deleteAccount.title')}
                            tile={Trash}
                            isDestructive
                            onPress={() => navigation.navigate('DeleteAccount')}
                        />
                    )}
                </RowGroup>
                <LegalLinks />
            </ScrollBody>
        </TabScreen>
    );
}
