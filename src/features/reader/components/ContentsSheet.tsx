import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { RowGroup } from '@/components/RowGroup';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import type { SheetProps } from '@/components/sheets/useSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLatestPageEvent } from '@/features/reader/bridge/bridgeHooks';
import type { PageBridge } from '@/features/reader/bridge/pageBridge';
import type { OutlineEntry } from '@/features/reader/bridge/pageEvents';
import { findCurrentEntry } from '@/features/reader/outline';

interface ContentsSheetProps extends SheetProps {
    bridge: PageBridge;
    outline: OutlineEntry[];
}

export function ContentsSheet({
    bridge,
    outline,
    ...sheetProps
}: ContentsSheetProps): ReactElement {
    const { t } = useTranslation('reader');
    const position = useLatestPageEvent(bridge, 'locationChanged')?.location.position ?? 0;
    const currentEntry = findCurrentEntry(outline, position);
    const topLevel = Math.min(...outline.map(({ level }) => level));

    function goToEntry({ blockIndex }: OutlineEntry): void {
        bridge.sendCommand({ type: 'goToBlock', blockIndex });
        sheetProps.onClose();
    }

    return (
        <BottomSheet {...sheetProps} title={t('contents')}>
            <RowGroup>
                {outline.map((entry) => (
                    <Touchable
                        key={entry.blockIndex}
                        role="button"
                        aria-selected={entry === currentEntry}
                        onPress={() => goToEntry(entry)}
                        flexDirection="row"
                        alignItems="center"
                        gap="m"
                        paddingVertical="m"
                        paddingRight="l"
                        paddingLeft={entry.level === topLevel ? 'l' : 'xxl'}
                    >
                        <Text
                            variant={entry.level === topLevel ? 'compactTitle' : 'bodyText'}
                            color={entry === currentEntry ? 'accent' : 'onSurface'}
                            flex={1}
                            numberOfLines={3}
                        >
                            {entry.title}
                        </Text>
                        {entry === currentEntry && (
                            <Box
                                width={8}
                                height={8}
                                borderRadius="round"
                                backgroundColor="accent"
                            />
                        )}
                    </Touchable>
                ))}
            </RowGroup>
        </BottomSheet>
    );
}
