import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IssuePreview } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import { formatIssueLength } from '@/features/issues/formatIssueLength';
import { formatMinutes } from '@/i18n/formatters';

interface PreviewContentsProps {
    preview: IssuePreview;
}

/** The contents page, with the sections and the order that the built issue will have. */
export function PreviewContents({ preview }: PreviewContentsProps): ReactElement {
    const { t } = useTranslation('issues');

    return (
        <Card gap="xl" padding="xl">
            <Box>
                <Text role="heading" variant="sheetTitle">
                    {t('contents.label')}
                </Text>
                <Text variant="metadata">
                    {preview.itemCount > 0
                        ? formatIssueLength(preview.itemCount, preview.totalMinutes)
                        : t('contents.empty')}
                </Text>
            </Box>
            {preview.sections.map((section, index) => (
                <Box key={index} gap="m">
                    <Box gap="s">
                        <Text role="heading" variant="sectionLabel" color="accent">
                            {section.title}
                        </Text>
                        <Divider />
                    </Box>
                    {section.articles.map(({ itemId, title, author, minutes }) => (
                        <Box
                            key={itemId}
                            accessible
                            flexDirection="row"
                            alignItems="baseline"
                            gap="m"
                        >
                            <Box flex={1}>
                                <Text variant="compactTitle">{title}</Text>
                                {author && author !== section.title ? (
                                    <Text variant="metadata">{author}</Text>
                                ) : null}
                            </Box>
                            <Text variant="metadata">{formatMinutes(minutes)}</Text>
                        </Box>
                    ))}
                </Box>
            ))}
        </Card>
    );
}
