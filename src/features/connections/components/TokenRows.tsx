import KeyRound from 'lucide-react-native/icons/key-round';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssistantToken } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { InlineAction } from '@/components/InlineAction';
import { MessageCard } from '@/components/MessageCard';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import { formatRelativeTime } from '@/i18n/formatters';
import { openPaywall } from '@/navigation/navigationRef';

interface TokenRowsProps {
    tokens: AssistantToken[];
    onRevoke: (token: AssistantToken) => void;
}

export function TokenRows({ tokens, onRevoke }: TokenRowsProps): ReactElement {
    const { t } = useTranslation('connections');
    const { data: account } = useAccountQuery();

    if (tokens.length === 0) {
        return (
            <MessageCard
                icon={Sparkles}
                title={t('connections.introTitle')}
                message={t('connections.introMessage')}
            />
        );
    }

    return (
        <>
            {account && !account.subscription.isEntitled && (
                <Notice
                    message={t('connections.paused')}
                    action={{ label: t('connections.subscribe'), onPress: openPaywall }}
                />
            )}
            <RowGroup label={t('connections.assistants')}>
                {tokens.map((token) => (
                    <Row
                        key={token.id}
                        title={token.name}
                        subtitle={
                            token.lastUsedAt
                                ? t('connections.lastUsed', {
                                      time: formatRelativeTime(token.lastUsedAt),
                                  })
                                : t('connections.neverUsed')
                        }
                        tile={KeyRound}
                        control={
                            <Box paddingHorizontal="s">
                                <InlineAction
                                    label={t('revoke.label')}
                                    accessibilityLabel={t('revoke.accessibilityLabel', {
                                        name: token.name,
                                    })}
                                    onPress={() => onRevoke(token)}
                                />
                            </Box>
                        }
                    />
                ))}
            </RowGroup>
        </>
    );
}
