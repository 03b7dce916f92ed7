import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportFailure } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';

interface ImportFailureListProps {
    failures: ImportFailure[];
    /** Can exceed the length of `failures`, which the server truncates. */
    failedCount: number;
}

export function ImportFailureList({ failures, failedCount }: ImportFailureListProps): ReactElement {
    const { t } = useTranslation('library');
    const unlistedCount = failedCount - failures.length;

    return (
        <RowGroup label={t('failures.title')}>
            {failures.map(({ title, url, reason }, index) => (
                <Box key={index} accessible paddingHorizontal="l" paddingVertical="m">
                    <Text variant="rowLabel" numberOfLines={2}>
                        {title || url || t('failures.untitled')}
                    </Text>
                    {title && url ? (
                        <Text variant="metadata" numberOfLines={1} selectable>
                            {url}
                        </Text>
                    ) : null}
                    <Text variant="metadata" color="error" marginTop="xs">
                        {t(`failures.reasons.${reason}`)}
                    </Text>
                </Box>
            ))}
            {unlistedCount > 0 && (
                <Text variant="metadata" padding="l">
                    {t('failures.unlisted', { count: unlistedCount })}
                </Text>
            )}
        </RowGroup>
    );
}
