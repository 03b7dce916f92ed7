import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OmittedItem } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';

const ICON_BY_REASON = { processing: Hourglass, failed: CircleAlert, item_limit_reached: Layers };

interface OmittedItemListProps {
    items: OmittedItem[];
}

export function OmittedItemList({ items }: OmittedItemListProps): ReactElement {
    const { t } = useTranslation('issues');

    return (
        <Box gap="s">
            <RowGroup label={t('issuePreview.omitted')}>
                {items.map(({ itemId, title, reason }) => (
                    <Row
                        key={itemId}
                        title={title}
                        subtitle={t(`omissionReasons.${reason}`)}
                        tile={ICON_BY_REASON[reason]}
                    />
                ))}
            </RowGroup>
            <Text variant="metadata" paddingHorizontal="xs">
                {t('issuePreview.omittedHint')}
            </Text>
        </Box>
    );
}
