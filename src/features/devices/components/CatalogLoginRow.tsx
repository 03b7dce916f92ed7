import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { copyText } from '@/components/copyText';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

interface CatalogLoginRowProps {
    label: string;
    value: string;
}

/** Shows all of `value` in large type, since the user types it on another device. */
export function CatalogLoginRow({ label, value }: CatalogLoginRowProps): ReactElement {
    const { t } = useTranslation();

    return (
        <Box flexDirection="row" alignItems="center" paddingLeft="l" paddingRight="s">
            <Box flex={1} paddingVertical="m">
                <Text variant="metadata">{label}</Text>
                <Text selectable variant="code" fontSize={16} lineHeight={24}>
                    {value}
                </Text>
            </Box>
            <IconButton
                icon={Copy}
                variant="plain"
                accessibilityLabel={t('clipboard.copyValue', { label })}
                onPress={() => copyText(value)}
            />
        </Box>
    );
}
