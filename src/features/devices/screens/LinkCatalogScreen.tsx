import KeyRound from 'lucide-react-native/icons/key-round';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Catalog } from '@/api/generated/schema';
import { InstructionList } from '@/components/InstructionList';
import { OnlineButton } from '@/components/OnlineButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryState } from '@/components/states/QueryState';
import { useSubscriptionGate } from '@/features/billing/hooks/useSubscriptionGate';
import { CatalogLoginCard } from '@/features/devices/components/CatalogLoginCard';
import {
    useCatalogQuery,
    useCreateCatalogPasswordMutation,
    useRevokeCatalogPasswordMutation,
} from '@/features/devices/hooks/catalogQueries';

export function LinkCatalogScreen(): ReactElement {
    const { t } = useTranslation('devices');
    const requireSubscription = useSubscriptionGate();
    const catalogQuery = useCatalogQuery();
    const createMutation = useCreateCatalogPasswordMutation();
    const revokeMutation = useRevokeCatalogPasswordMutation();
    const replaceSheet = useSheet();
    const revokeSheet = useSheet();
    const newLogin = createMutation.data;
    const username = newLogin?.username ?? catalogQuery.data?.credential?.username;

    function createPassword(): void {
        createMutation.mutate(undefined, { onSuccess: replaceSheet.close });
    }

    function revokePassword(): void {
        revokeMutation.mutate(undefined, {
            onSuccess: () => {
                createMutation.reset();
                revokeSheet.close();
            },
        });
    }

    function renderCatalog({ url }: Catalog): ReactElement {
        if (!username) {
            return (
                <EmptyState
                    icon={LibraryBig}
                    title={t('linkCatalog.heading')}
                    message={t('linkCatalog.message')}
                />
            );
        }

        return (
            <>
                <CatalogLoginCard url={url} username={username} password={newLogin?.password} />
                <InstructionList {...t('linkCatalog.instructions', { returnObjects: true })} />
                <RowGroup>
                    <Row
                        title={t('linkCatalog.replace')}
                        tile={KeyRound}
                        onPress={() => requireSubscription(replaceSheet.open)}
                    />
                    <Row
                        title={t('linkCatalog.revoke')}
                        tile={Unlink}
                        isDestructive
                        onPress={revokeSheet.open}
                    />
                </RowGroup>
            </>
        );
    }

    return (
        <StackScreen
            title={t('catalog.title')}
            footer={
                catalogQuery.data &&
                !username && (
                    <OnlineButton
                        label={t('linkCatalog.create')}
                        isLoading={createMutation.isPending}
                        onPress={() => requireSubscription(createPassword)}
                    />
                )
            }
        >
            <QueryState query={catalogQuery}>
                {/* The key resets the scroll position, so that a new password is in view. */}
                {(catalog) => (
                    <ScrollBody key={newLogin?.password}>{renderCatalog(catalog)}</ScrollBody>
                )}
            </QueryState>
            <ConfirmSheet
                {...replaceSheet.props}
                {...t('replacePassword', { returnObjects: true })}
                isLoading={createMutation.isPending}
                onConfirm={createPassword}
            />
            <ConfirmSheet
                {...revokeSheet.props}
                {...t('revokePassword', { returnObjects: true })}
                isDestructive
                isLoading={revokeMutation.isPending}
                onConfirm={revokePassword}
            />
        </StackScreen>
    );
}
