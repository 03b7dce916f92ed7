import { useNavigation } from '@react-navigation/native';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/generated/schema';
import { useSheet, type SheetProps } from '@/components/sheets/useSheet';
import { ItemMenuSheet } from '@/features/items/components/ItemMenuSheet';
import { useLatestPageEvent } from '@/features/reader/bridge/bridgeHooks';
import type { PageBridge } from '@/features/reader/bridge/pageBridge';
import { ContentsSheet } from '@/features/reader/components/ContentsSheet';

interface ArticleMenuProps extends SheetProps {
    bridge: PageBridge;
    item: Item;
}

export function ArticleMenu({ bridge, item, ...sheetProps }: ArticleMenuProps): ReactElement {
    const { t } = useTranslation('reader');
    const navigation = useNavigation();
    const contentsSheet = useSheet();
    // Block 0 is the start of the article, which the title's entry already leads to.
    const headings =
        useLatestPageEvent(bridge, 'loaded')?.outline.filter(({ blockIndex }) => blockIndex > 0) ??
        [];
    const titleEntry = {
        blockIndex: 0,
        level: Math.min(...headings.map(({ level }) => level)),
        title: item.title,
    };
    const contentsAction = {
        label: t('contents'),
        icon: TableOfContents,
        onPress: contentsSheet.open,
    };

    return (
        <>
            <ItemMenuSheet
                {...sheetProps}
                item={item}
                extraActions={headings.length > 0 ? [contentsAction] : []}
                onCloseItem={navigation.goBack}
            />
            <ContentsSheet
                {...contentsSheet.props}
                bridge={bridge}
                outline={[titleEntry, ...headings]}
            />
        </>
    );
}
