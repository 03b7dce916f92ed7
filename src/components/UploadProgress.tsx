import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { InlineAction } from '@/components/InlineAction';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

interface UploadProgressProps {
    fileName: string;
    progress: number;
    onCancel: () => void;
}

export function UploadProgress({
    fileName,
    progress,
    onCancel,
}: UploadProgressProps): ReactElement {
    const { t } = useTranslation();
    const label = t('uploading', { fileName });

    return (
        <Box
            flexDirection="row"
            alignItems="center"
            gap="l"
            paddingHorizontal="m"
            borderRadius="input"
            backgroundColor="surfaceVariant"
        >
            <Box flex={1} gap="s" paddingVertical="m">
                <Text variant="metadata" color="onSurface" numberOfLines={1} ellipsizeMode="middle">
                    {label}
                </Text>
                <ProgressBar accessibilityLabel={label} progress={progress} />
            </Box>
            <InlineAction label={t('actions.cancel')} onPress={onCancel} />
        </Box>
    );
}
