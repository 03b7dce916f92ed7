import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssistantToken, CreatedAssistantToken } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { CopyField } from '@/components/CopyField';
import { MessageCard } from '@/components/MessageCard';
import { OnlineButton } from '@/components/OnlineButton';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { QueryState } from '@/components/states/QueryState';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useSubscriptionGate } from '@/features/billing/hooks/useSubscriptionGate';
import { CreateTokenForm } from '@/features/connections/components/CreateTokenForm';
import { RevokeTokenSheet } from '@/features/connections/components/RevokeTokenSheet';
import { ServerRows } from '@/features/connections/components/ServerRows';
import { SetupRows } from '@/features/connections/components/SetupRows';
import { TokenRows } from '@/features/connections/components/TokenRows';
import { useAssistantTokensQuery } from '@/features/connections/hooks/assistantTokenQueries';

export function ConnectionsScreen(): ReactElement {
    const { t } = useTranslation(['connections', 'common']);
    const tokensQuery = useAssistantTokensQuery();
    const requireSubscription = useSubscriptionGate();
    const createSheet = useSheet();
    const revokeSheet = useSheet<AssistantToken>();
    const [newToken, setNewToken] = useState<CreatedAssistantToken | null>(null);
    useAnnouncement(newToken !== null && t('newToken.title', { name: newToken.name }));

    function dismissNewToken(): void {
        setNewToken(null);
        // The last-used time tells the user whether the set-up worked.
        void tokensQuery.refetch();
    }

    const footer = newToken ? (
        <Button label={t('common:actions.done')} variant="secondary" onPress={dismissNewToken} />
    ) : (
        <OnlineButton
            label={t('create.open')}
            icon={Plus}
            onPress={() => requireSubscription(createSheet.open)}
        />
    );

    return (
        <StackScreen title={t('connections.title')} footer={tokensQuery.data && footer}>
            <QueryState query={tokensQuery}>
                {({ tokens, ...urls }) => (
                    // The key resets the scroll position, so that a new token is in view.
                    <ScrollBody key={newToken?.id} onRefresh={tokensQuery.refetch}>
                        {newToken ? (
                            <MessageCard
                                icon={KeyRound}
                                title={t('newToken.title', { name: newToken.name })}
                                message={t('newToken.message')}
                            >
                                <CopyField label={t('newToken.copyLabel')} value={newToken.token} />
                            </MessageCard>
                        ) : (
                            <TokenRows tokens={tokens} onRevoke={revokeSheet.open} />
                        )}
                        <SetupRows mcpUrl={urls.mcpUrl} token={newToken?.token} />
                        <ServerRows urls={urls} />
                    </ScrollBody>
                )}
            </QueryState>
            <BottomSheet {...createSheet.props} title={t('create.open')}>
                <CreateTokenForm onCreated={setNewToken} onClose={createSheet.close} />
            </BottomSheet>
            {revokeSheet.value && (
                <RevokeTokenSheet {...revokeSheet.props} token={revokeSheet.value} />
            )}
        </StackScreen>
    );
}
