import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { copyText } from '@/components/copyText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import type { TileContent } from '@/components/Tile';

interface CopyRowProps {
    title: string;
    value: string;
    /** Names the value in the button's accessibility label. Defaults to `title`. */
    label?: string;
    tile?: TileContent;
    onPress?: () => void;
}

/** A row that shows an address on one line, with a button that copies it. */
export function CopyRow({ title, value, label = title, ...rowProps }: CopyRowProps): ReactElement {
    const { t } = useTranslation();

    return (
        <Row
            {...rowProps}
            title={title}
            subtitle={value}
            isSubtitleAddress
            control={
                <IconButton
                    icon={Copy}
                    variant="plain"
                    accessibilityLabel={t('clipboard.copyValue', { label })}
                    onPress={() => copyText(value)}
                />
            }
        />
    );
}
