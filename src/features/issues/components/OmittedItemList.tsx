import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OmittedItem } from '@/api/generated/schema';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

const ICON_BY_REASON = { processing: Hourglass, failed: CircleAlert, item_limit_reached: Layers };

interface OmittedItemListProps {
    items: OmittedItem[];
}

export function OmittedItemList({ items }: OmittedItemListProps): ReactElement {
    const { t } = useTranslation('issues');

    return (
        <RowGroup label={t('issuePreview.omitted')} footnote={t('issuePreview.omittedHint')}>
            {items.map(({ itemId, title, reason }) => (
                <Row
                    key={itemId}
                    title={title}
                    subtitle={t(`omissionReasons.${reason}`)}
                    tile={ICON_BY_REASON[reason]}
                />
            ))}
        </RowGroup>
    );
}
