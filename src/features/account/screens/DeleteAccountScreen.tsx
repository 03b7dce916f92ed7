import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Library from 'lucide-react-native/icons/library';
import Rss from 'lucide-react-native/icons/rss';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { QueryState } from '@/components/states/QueryState';
import { Text } from '@/components/Text';
import { StoreBillingWarning } from '@/features/account/components/StoreBillingWarning';
import { useDeleteAccountMutation } from '@/features/account/hooks/accountMutations';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';

const CONSEQUENCES = [
    { name: 'library', icon: Library },
    { name: 'sources', icon: Rss },
    { name: 'links', icon: Unplug },
] as const;

export function DeleteAccountScreen(): ReactElement {
    const { t } = useTranslation(['account', 'common']);
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const accountQuery = useAccountQuery();
    const deleteAccount = useDeleteAccountMutation();
    const confirmSheet = useSheet();

    return (
        <StackScreen
            title={t('deleteAccount.title')}
            footer={
                <Button
                    label={t(isOnline ? 'deleteAccount.submit' : 'common:offline.needsConnection')}
                    variant="destructive"
                    isDisabled={!isOnline || !accountQuery.data}
                    onPress={confirmSheet.open}
                />
            }
        >
            <QueryState query={accountQuery}>
                {({ email, subscription }) => (
                    <ScrollBody>
                        <Text>{t('deleteAccount.message', { email })}</Text>
                        <StoreBillingWarning subscription={subscription} />
                        <RowGroup label={t('deleteAccount.consequencesLabel')}>
                            {CONSEQUENCES.map(({ name, icon }) => (
                                <Row
                                    key={name}
                                    title={t(`deleteAccount.consequences.${name}.title`)}
                                    subtitle={t(`deleteAccount.consequences.${name}.subtitle`)}
                                    tile={icon}
                                />
                            ))}
                        </RowGroup>
                        <RowGroup>
                            <Row
                                title={t('deleteAccount.export')}
                                tile={Download}
                                onPress={() => navigation.navigate('ImportExport')}
                            />
                        </RowGroup>
                    </ScrollBody>
                )}
            </QueryState>
            <ConfirmSheet
                {...confirmSheet.props}
                title={t('deleteAccount.confirmTitle')}
                message={t('deleteAccount.confirmMessage')}
                confirmLabel={t('deleteAccount.confirm')}
                isDestructive
                isLoading={deleteAccount.isPending}
                onConfirm={deleteAccount.mutate}
            />
        </StackScreen>
    );
}
