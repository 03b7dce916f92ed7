import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { Box } from '@/components/Box';
import { copyText } from '@/components/copyText';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatHighlightsMarkdown } from '@/features/highlights/highlightMarkdown';
import type { ArticleHighlights } from '@/features/highlights/pendingHighlights';
import { joinMetadata } from '@/i18n/formatters';

interface ArticleHeadingProps {
    article: ArticleHighlights;
}

/** Copies the Markdown instead if the share sheet cannot open. */
function shareHighlights(article: ArticleHighlights): void {
    const message = formatHighlightsMarkdown(article);
    Share.share({ title: article.title, message }).catch(() => copyText(message));
}

export function ArticleHeading({ article }: ArticleHeadingProps): ReactElement {
    const { t } = useTranslation('highlights');
    const { title, sourceTitle, highlights } = article;

    return (
        <Box flexDirection="row" alignItems="center" gap="m" padding="l" paddingBottom="m">
            <Box flex={1} gap="xs">
                <Text variant="metadata" numberOfLines={1}>
                    {joinMetadata([sourceTitle, t('count', { count: highlights.length })])}
                </Text>
                <Text role="heading" variant="itemTitle" numberOfLines={3}>
                    {title}
                </Text>
            </Box>
            <IconButton
                icon={ShareIcon}
                accessibilityLabel={t('share', { title })}
                onPress={() => shareHighlights(article)}
            />
        </Box>
    );
}
