import { useScreenInsets } from '@/components/screen/screenInsets';
import type { PageAppearance } from '@/features/reader/bridge/pageCommands';
import { FLOATING_BAR_HEIGHT, HEADER_HEIGHT } from '@/features/reader/controlSizes';
import { useTextSettings } from '@/features/reader/stores/textSettingsStore';
import { useIsDarkTheme } from '@/theme/appearanceStore';
import { useAppTheme } from '@/theme/theme';

const LINE_HEIGHTS = { tight: 1.4, normal: 1.61, loose: 1.85 };

export function usePageAppearance(): PageAppearance {
    const { fontSize, typeface, lineSpacing } = useTextSettings();
    const { top, bottom } = useScreenInsets();

    return {
        fontSize,
        typeface,
        lineHeight: LINE_HEIGHTS[lineSpacing],
        isDark: useIsDarkTheme(),
        colors: useAppTheme().colors,
        insets: { top: top + HEADER_HEIGHT, bottom: bottom + FLOATING_BAR_HEIGHT },
    };
}
