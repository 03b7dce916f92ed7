import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Source } from '@/api/generated/schema';
import { IconButton } from '@/components/IconButton';
import { useSheet } from '@/components/sheets/useSheet';
import { SourceMenu } from '@/features/sources/components/SourceMenu';
import { useSource } from '@/features/sources/hooks/sourceQueries';

interface SourceMenuButtonProps {
    sourceId: string;
}

/** The header action of a source's own screen, which it leaves once the source is removed. */
export function SourceMenuButton({ sourceId }: SourceMenuButtonProps): ReactElement {
    const { t } = useTranslation('sources');
    const navigation = useNavigation();
    const source = useSource(sourceId);
    const menu = useSheet<Source>();
    const isRemoved = menu.value !== undefined && source === undefined;

    useEffect(() => {
        if (isRemoved && navigation.isFocused()) navigation.goBack();
    }, [isRemoved, navigation]);

    return (
        <>
            {source && (
                <IconButton
                    icon={Ellipsis}
                    accessibilityLabel={t('sourceMenu.open', { title: source.title })}
                    onPress={() => menu.open(source)}
                />
            )}
            {menu.value && <SourceMenu {...menu.props} source={menu.value} />}
        </>
    );
}
