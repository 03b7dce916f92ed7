import Monitor from 'lucide-react-native/icons/monitor';
import MousePointer from 'lucide-react-native/icons/mouse-pointer';
import Plug from 'lucide-react-native/icons/plug';
import Terminal from 'lucide-react-native/icons/terminal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useSheet } from '@/components/sheets/useSheet';
import {
    ASSISTANT_CLIENTS,
    type AssistantClient,
} from '@/features/connections/clientConfigurations';
import { ClientConfiguration } from '@/features/connections/components/ClientConfiguration';

const CLIENT_ICONS = {
    claudeCode: Terminal,
    claudeDesktop: Monitor,
    cursor: MousePointer,
    other: Plug,
};

interface SetupRowsProps {
    mcpUrl: string;
    /** Known only right after its creation. */
    token: string | undefined;
}

export function SetupRows({ mcpUrl, token }: SetupRowsProps): ReactElement {
    const { t } = useTranslation('connections');
    const sheet = useSheet<AssistantClient>();

    return (
        <>
            <RowGroup label={t('setup.title')}>
                {ASSISTANT_CLIENTS.map((client) => (
                    <Row
                        key={client}
                        title={t(`setup.clients.${client}.name`)}
                        subtitle={t(`setup.clients.${client}.summary`)}
                        tile={CLIENT_ICONS[client]}
                        onPress={() => sheet.open(client)}
                    />
                ))}
            </RowGroup>
            {sheet.value && (
                <BottomSheet {...sheet.props} title={t(`setup.clients.${sheet.value}.name`)}>
                    <ClientConfiguration client={sheet.value} mcpUrl={mcpUrl} token={token} />
                </BottomSheet>
            )}
        </>
    );
}
