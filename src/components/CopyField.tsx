import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { copyText } from '@/components/copyText';
import { Text } from '@/components/Text';

interface CopyFieldProps {
    /** Names the value in the button's accessibility label: "Copy newsletter address". */
    label: string;
    value: string;
}

export function CopyField({ label, value }: CopyFieldProps): ReactElement {
    const { t } = useTranslation();

    return (
        <Box
            flexDirection="row"
            alignItems="center"
            gap="s"
            padding="xs"
            paddingLeft="m"
            borderRadius="button"
            backgroundColor="surfaceVariant"
        >
            <Text selectable variant="controlLabel" flex={1} minWidth={0} paddingVertical="xs">
                {value}
            </Text>
            <Button
                label={t('actions.copy')}
                accessibilityLabel={t('clipboard.copyValue', { label })}
                icon={Copy}
                isCompact
                onPress={() => copyText(value)}
            />
        </Box>
    );
}
