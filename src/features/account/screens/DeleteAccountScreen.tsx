import Library from 'lucide-react-native/icons/library';
import Rss from 'lucide-react-native/icons/rss';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlineButton } from '@/components/OnlineButton';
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
import { ExportRow } from '@/features/library/components/ExportRow';

const CONSEQUENCES = [
    { name: 'library', icon: Library },
    { name: 'sources', icon: Rss },
    { name: 'links', icon: Unplug },
] as const;

export function DeleteAccountScreen(): ReactElement {
    const { t } = useTranslation('account');
    const accountQuery = useAccountQuery();
    const deleteAccount = useDeleteAccountMutation();
    const confirmSheet = useSheet();

    return (
        <StackScreen
            title={t('deleteAccount.title')}
            footer={
                <OnlineButton
                    label={t('deleteAccount.submit')}
                    variant="destructive"
                    isDisabled={!accountQuery.data}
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
                        <RowGroup label={t('deleteAccount.export')}>
                            <ExportRow kind="library" />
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
