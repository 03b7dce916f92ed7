import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { InlineAction } from '@/components/InlineAction';
import { Text } from '@/components/Text';

interface EmptyFolderCardProps {
    /** Omit it to hide the action. */
    onStartEditing?: () => void;
}

export function EmptyFolderCard({ onStartEditing }: EmptyFolderCardProps): ReactElement {
    const { t } = useTranslation('sources');

    return (
        <Card
            flexDirection="row"
            alignItems="center"
            gap="m"
            paddingVertical="none"
            borderStyle="dashed"
            borderColor="track"
            backgroundColor="transparent"
        >
            <Text variant="metadata" flex={1} paddingVertical="l">
                {t('folder.empty')}
            </Text>
            {onStartEditing && (
                <InlineAction label={t('folder.moveSources')} onPress={onStartEditing} />
            )}
        </Card>
    );
}
