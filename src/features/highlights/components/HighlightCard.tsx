import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { HighlightQuote } from '@/features/highlights/components/HighlightQuote';
import type { LocalHighlight } from '@/features/highlights/pendingHighlights';

interface HighlightCardProps {
    highlight: LocalHighlight;
    onEdit: (highlight: LocalHighlight) => void;
}

export function HighlightCard({ highlight, onEdit }: HighlightCardProps): ReactElement {
    const { t } = useTranslation('highlights');
    const navigation = useNavigation();
    const { id: highlightId, itemId, text, note } = highlight;

    return (
        <Card flexDirection="row" marginHorizontal="l" marginBottom="s" padding="none">
            <Touchable
                role="button"
                onPress={() => navigation.navigate('Reader', { itemId, highlightId })}
                flex={1}
                gap="m"
                padding="l"
                paddingRight="none"
            >
                <HighlightQuote text={text} maxLineCount={8} />
                {note ? (
                    <Text color="onSurfaceVariant" numberOfLines={6}>
                        {note}
                    </Text>
                ) : null}
            </Touchable>
            <Box padding="xs">
                <IconButton
                    icon={Pencil}
                    variant="plain"
                    color="onSurfaceVariant"
                    accessibilityLabel={t('editor.open')}
                    onPress={() => onEdit(highlight)}
                />
            </Box>
        </Card>
    );
}
