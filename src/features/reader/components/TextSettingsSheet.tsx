import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { SegmentedControl } from '@/components/SegmentedControl';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import type { SheetProps } from '@/components/sheets/useSheet';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import {
    LINE_SPACINGS,
    MAX_FONT_SIZE,
    MIN_FONT_SIZE,
    TYPEFACES,
    updateTextSettings,
    useTextSettings,
} from '@/features/reader/stores/textSettingsStore';
import { APPEARANCES, setAppearance, useAppearanceStore } from '@/theme/appearanceStore';
import { fontFamilies } from '@/theme/fonts';

export function TextSettingsSheet(sheetProps: SheetProps): ReactElement {
    const { t } = useTranslation(['reader', 'common']);
    const settings = useTextSettings();
    const appearance = useAppearanceStore((state) => state.appearance);

    function renderSizeSample(fontSize: number): ReactElement {
        return (
            <Text
                aria-hidden
                allowFontScaling={false}
                fontFamily={fontFamilies.serif}
                fontSize={fontSize}
                lineHeight={32}
            >
                {t('text.sizeSample')}
            </Text>
        );
    }

    return (
        <BottomSheet {...sheetProps} title={t('text.title')} hasScrim={false}>
            <Box
                paddingHorizontal="l"
                paddingVertical="xs"
                borderRadius="button"
                backgroundColor="surfaceVariant"
            >
                <Slider
                    accessibilityLabel={t('text.size')}
                    value={settings.fontSize}
                    minimumValue={MIN_FONT_SIZE}
                    maximumValue={MAX_FONT_SIZE}
                    onChange={(fontSize) => updateTextSettings({ fontSize })}
                    leading={renderSizeSample(14)}
                    trailing={renderSizeSample(24)}
                />
            </Box>
            <SegmentedControl
                accessibilityLabel={t('text.typeface')}
                options={TYPEFACES.map((value) => ({ value, label: t(`text.typefaces.${value}`) }))}
                value={settings.typeface}
                onChange={(typeface) => updateTextSettings({ typeface })}
            />
            <SegmentedControl
                accessibilityLabel={t('text.lineSpacing')}
                options={LINE_SPACINGS.map((value) => ({
                    value,
                    label: t(`text.lineSpacings.${value}`),
                }))}
                value={settings.lineSpacing}
                onChange={(lineSpacing) => updateTextSettings({ lineSpacing })}
            />
            <SegmentedControl
                accessibilityLabel={t('text.theme')}
                options={APPEARANCES.map((value) => ({
                    value,
                    label: t(`common:appearance.${value}`),
                }))}
                value={appearance}
                onChange={setAppearance}
            />
        </BottomSheet>
    );
}
