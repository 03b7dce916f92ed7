import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import Rss from 'lucide-react-native/icons/rss';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Source } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import type { RowContentProps } from '@/components/RowContent';
import { StatusChip } from '@/components/StatusChip';
import { MuteButton } from '@/features/sources/components/MuteButton';
import { RetryChip } from '@/features/sources/components/RetryChip';
import { getInitial } from '@/features/sources/sourceText';
import { joinMetadata } from '@/i18n/formatters';

interface SourceRowProps {
    source: Source;
    /** A prop, so that this memoized row updates as the relative time advances. */
    statusText: string;
    /** In edit mode, a press opens the menu instead of the source's items. */
    isEditing: boolean;
    onOpenMenu: (source: Source) => void;
}

export const SourceRow = memo(function SourceRow({
    source,
    statusText,
    isEditing,
    onOpenMenu,
}: SourceRowProps): ReactElement {
    const { t } = useTranslation('sources');
    const navigation = useNavigation();
    const { id: sourceId, title, unreadCount, isFlagged } = source;
    const menuLabel = t('sourceMenu.open', { title });
    const content: RowContentProps = {
        title,
        subtitle: statusText,
        tile: source.kind === 'newsletter' ? Mail : (getInitial(title) ?? Rss),
        titleColor: source.muted ? 'onSurfaceVariant' : 'onSurface',
        subtitleColor: isFlagged ? 'error' : 'onSurfaceVariant',
    };

    if (isEditing) {
        return (
            <Row
                {...content}
                trailing={
                    <Box marginRight="xs">
                        <Icon icon={Ellipsis} color="accent" />
                    </Box>
                }
                accessibilityLabel={menuLabel}
                onPress={() => onOpenMenu(source)}
            />
        );
    }

    return (
        <Row
            {...content}
            trailing={unreadCount > 0 && !isFlagged && <StatusChip label={String(unreadCount)} />}
            control={
                <>
                    {isFlagged && <RetryChip source={source} />}
                    <MuteButton source={source} />
                </>
            }
            accessibilityLabel={joinMetadata([
                title,
                statusText,
                unreadCount > 0 && t('status.unreadCount', { count: unreadCount }),
            ])}
            accessibilityActions={[{ name: 'longpress', label: menuLabel }]}
            onAccessibilityAction={() => onOpenMenu(source)}
            onLongPress={() => onOpenMenu(source)}
            onPress={() => navigation.navigate('SourceItems', { sourceId, title })}
        />
    );
});
