import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { copyText } from '@/components/copyText';
import { Text } from '@/components/Text';
import {
    createClientConfiguration,
    TOKEN_PLACEHOLDER,
    type AssistantClient,
} from '@/features/connections/clientConfigurations';

interface ClientConfigurationProps {
    client: AssistantClient;
    mcpUrl: string;
    token: string | undefined;
}

export function ClientConfiguration({
    client,
    mcpUrl,
    token,
}: ClientConfigurationProps): ReactElement {
    const { t } = useTranslation('connections');
    const configuration = createClientConfiguration(client, mcpUrl, token ?? TOKEN_PLACEHOLDER);

    return (
        <>
            <Text color="onSurfaceVariant">{t(`setup.clients.${client}.instruction`)}</Text>
            <Box gap="s">
                <Box borderRadius="input" backgroundColor="surfaceVariant">
                    <ScrollView horizontal>
                        <Text selectable padding="m" variant="code">
                            {configuration}
                        </Text>
                    </ScrollView>
                </Box>
                <Text variant="metadata">
                    {token
                        ? t('setup.tokenIncluded')
                        : t('setup.placeholderHint', { placeholder: TOKEN_PLACEHOLDER })}
                </Text>
            </Box>
            <Button label={t('setup.copy')} icon={Copy} onPress={() => copyText(configuration)} />
        </>
    );
}
