import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { TabScreen } from '@/components/screen/TabScreen';
import { QueryFallback } from '@/components/states/QueryFallback';
import { AccountSections } from '@/features/account/components/AccountSections';
import { SignOutRow } from '@/features/account/components/SignOutRow';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import { LegalLinks } from '@/features/billing/components/LegalLinks';

export function AccountScreen(): ReactElement {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const accountQuery = useAccountQuery();
    const account = accountQuery.data;

    return (
        <TabScreen title={t('account.title')} subtitle={account?.email}>
            <ScrollBody onRefresh={accountQuery.refetch}>
                {account ? (
                    <AccountSections account={account} />
                ) : (
                    <QueryFallback query={accountQuery} />
                )}
                <RowGroup>
                    <SignOutRow />
                    <Row
                        title={t('deleteAccount.title')}
                        tile={Trash}
                        isDestructive
                        onPress={() => navigation.navigate('DeleteAccount')}
                    />
                </RowGroup>
                <LegalLinks />
            </ScrollBody>
        </TabScreen>
    );
}
