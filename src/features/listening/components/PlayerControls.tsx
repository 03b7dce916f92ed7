import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { WakeLock } from '@/features/listening/components/WakeLock';
import type { Narration } from '@/features/listening/hooks/useNarration';
import { selectNextRate, useSpeechRateStore } from '@/features/listening/stores/speechRateStore';
import { BarButton } from '@/features/reader/components/BarButton';

/** Equal ends keep the play button centred, whatever the length of the speed's label. */
const END_BUTTON_WIDTH = 64;

interface PlayerControlsProps {
    narration: Narration;
}

export function PlayerControls({ narration }: PlayerControlsProps): ReactElement {
    const { t } = useTranslation('reader');
    const rate = useSpeechRateStore((state) => state.rate);

    return (
        <>
            {narration.isPlaying && <WakeLock />}
            <Box width={END_BUTTON_WIDTH}>
                <BarButton
                    accessibilityLabel={t('listening.changeRate', { rate })}
                    label={t('listening.rate', { rate })}
                    onPress={selectNextRate}
                />
            </Box>
            <BarButton
                accessibilityLabel={t('listening.previous')}
                icon={SkipBack}
                onPress={narration.skipBack}
            />
            <IconButton
                accessibilityLabel={t(narration.isPlaying ? 'listening.pause' : 'listening.play')}
                icon={narration.isPlaying ? Pause : Play}
                onPress={narration.togglePlaying}
            />
            <BarButton
                accessibilityLabel={t('listening.next')}
                icon={SkipForward}
                onPress={narration.skipForward}
            />
            <Box width={END_BUTTON_WIDTH}>
                <BarButton
                    accessibilityLabel={t('listening.stop')}
                    icon={X}
                    onPress={narration.stopPlayback}
                />
            </Box>
        </>
    );
}
