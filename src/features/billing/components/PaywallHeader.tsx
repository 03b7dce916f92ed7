import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { IssueCover } from '@/components/IssueCover';
import { Text } from '@/components/Text';
import { LIMITED_FONT_SCALE } from '@/theme/theme';

const BENEFITS = ['typesetting', 'schedule', 'assistants'] as const;
const TALL_WINDOW_HEIGHT = 760;

export function PaywallHeader(): ReactElement {
    const { t } = useTranslation('billing');
    const { height } = useWindowDimensions();

    return (
        <Box flexGrow={1} alignItems="center" justifyContent="center" gap="l" paddingTop="s">
            <Box style={{ transform: [{ rotate: '-4deg' }] }}>
                <IssueCover issueNumber={12} width={height >= TALL_WINDOW_HEIGHT ? 112 : 64} />
            </Box>
            <Text
                role="heading"
                variant="headline"
                textAlign="center"
                marginTop="xs"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
                {t('paywall.title')}
            </Text>
            <Box gap="s" maxWidth="100%">
                {BENEFITS.map((benefit) => (
                    <Box key={benefit} flexDirection="row" gap="m">
                        <Icon icon={Check} color="accent" />
                        <Text flexShrink={1}>{t(`paywall.benefits.${benefit}`)}</Text>
                    </Box>
                ))}
            </Box>
        </Box>
    );
}
