import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Item } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { useScreenInsets } from '@/components/screen/screenInsets';
import { useLatestPageEvent } from '@/features/reader/bridge/bridgeHooks';
import type { PageBridge } from '@/features/reader/bridge/pageBridge';
import { Fade } from '@/features/reader/components/Fade';
import { HeaderRow } from '@/features/reader/components/HeaderRow';
import { CONTROLS_ANIMATION, HEADER_HEIGHT } from '@/features/reader/controlSizes';
import { formatMinutes } from '@/i18n/formatters';

interface ArticleHeaderProps {
    bridge: PageBridge;
    item: Item;
    isVisible: boolean;
    hasProgressBar: boolean;
    onOpenMenu: () => void;
}

/** When hidden, it still covers the status bar and shows the progress bar below it. */
export function ArticleHeader({
    bridge,
    item,
    isVisible,
    hasProgressBar,
    onOpenMenu,
}: ArticleHeaderProps): ReactElement {
    const { t } = useTranslation(['reader', 'common']);
    const { top: paddingTop } = useScreenInsets();
    const hiddenOffset = useSafeAreaInsets().top - paddingTop - HEADER_HEIGHT;
    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: withTiming(isVisible ? 0 : hiddenOffset, CONTROLS_ANIMATION) }],
    }));

    const { progress = item.readProgress, position } =
        useLatestPageEvent(bridge, 'locationChanged')?.location ?? {};

    function getCaption(): string {
        const minutesLeft = Math.ceil(item.minutes * (1 - progress));
        if (minutesLeft > 0) return t('article.timeLeft', { duration: formatMinutes(minutesLeft) });
        // An article that fits on the screen is at its end before it has been read.
        return position ? t('article.finished') : '';
    }

    return (
        <Animated.View style={[styles.header, slideStyle]}>
            <Box backgroundColor="background" style={{ paddingTop }}>
                <Fade isVisible={isVisible}>
                    <HeaderRow
                        caption={getCaption()}
                        action={
                            <IconButton
                                icon={Ellipsis}
                                accessibilityLabel={t('common:actions.more')}
                                onPress={onOpenMenu}
                            />
                        }
                    />
                </Fade>
                <Fade isVisible={hasProgressBar}>
                    <ProgressBar
                        accessibilityLabel={t('progress')}
                        progress={progress}
                        height={2}
                    />
                </Fade>
            </Box>
        </Animated.View>
    );
}

const styles = StyleSheet.create({ header: { position: 'absolute', top: 0, left: 0, right: 0 } });
