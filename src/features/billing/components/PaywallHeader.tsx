import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { IssueCover } from '@/components/IssueCover';
import { Text } from '@/components/Text';
import { useFittedCoverWidth } from '@/components/useFittedCoverWidth';
import { LIMITED_FONT_SCALE } from '@/theme/theme';

const BENEFITS = ['typesetting', 'schedule', 'assistants'] as const;
const COVER_CONSTRAINTS = { reservedHeight: 570, minWidth: 44, maxWidth: 128 };

export function PaywallHeader(): ReactElement {
    const { t } = useTranslation('billing');
    const coverWidth = useFittedCoverWidth(COVER_CONSTRAINTS);

    return (
        <Box flexGrow={1} alignItems="center" justifyContent="center" gap="l">
            <Box style={{ transform: [{ rotate: '-4deg' }] }}>
                <IssueCover issueNumber={12} width={coverWidth} />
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
                    <Box key={benefit} flexDirection="row" alignItems="center" gap="m">
                        <Icon icon={Check} color="accent" />
                        <Text flexShrink={1}>{t(`paywall.benefits.${benefit}`)}</Text>
                    </Box>
                ))}
            </Box>
        </Box>
    );
}
