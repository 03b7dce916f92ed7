import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { LIMITED_FONT_SCALE, toneColors } from '@/theme/theme';

const TONES = { added: 'success', skipped: 'neutral', failed: 'error' } as const;

interface ImportCountProps {
    kind: keyof typeof TONES;
    count: number;
}

export function ImportCount({ kind, count }: ImportCountProps): ReactElement {
    const { t } = useTranslation('library');
    const { foreground, background } = toneColors[count > 0 ? TONES[kind] : 'neutral'];
    const textProps = { color: foreground, maxFontSizeMultiplier: LIMITED_FONT_SCALE };

    return (
        <Box
            accessible
            aria-label={t(`result.${kind}`, { count })}
            flex={1}
            alignItems="center"
            paddingVertical="m"
            borderRadius="input"
            backgroundColor={background}
        >
            <Text variant="sheetTitle" numberOfLines={1} adjustsFontSizeToFit {...textProps}>
                {t('counts.value', { count })}
            </Text>
            <Text variant="metadata" {...textProps}>
                {t(`counts.${kind}`)}
            </Text>
        </Box>
    );
}
