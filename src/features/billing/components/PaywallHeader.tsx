import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { IssueCover } from '@/components/IssueCover';
import { Text } from '@/components/Text';
import { useFittedCoverWidth } from '@/components/useFittedCoverWidth';
import { LIMITED_FONT_SCALE } from '@/theme/theme';
import { useIsShortWindow } from '@/theme/useIsShortWindow';

const BENEFITS = ['typesetting', 'schedule', 'assistants'] as const;
const COVER_CONSTRAINTS = { reservedHeight: 570, minWidth: 44, maxWidth: 128 };

interface PaywallHeaderProps {
    /** In a short window, a notice below the header replaces the list of benefits. */
    hasNotice: boolean;
}

export function PaywallHeader({ hasNotice }: PaywallHeaderProps): ReactElement {
    const { t } = useTranslation('billing');
    const isShortWindow = useIsShortWindow();
    const hasBenefits = !(isShortWindow && hasNotice);
    const coverWidth = useFittedCoverWidth(COVER_CONSTRAINTS);

    return (
        <Box
            flexGrow={1}
            alignItems="center"
            justifyContent="center"
            gap={isShortWindow ? 'm' : 'l'}
        >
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
            {hasBenefits && (
                <Box gap={isShortWindow ? 'xs' : 's'} maxWidth="100%">
                    {BENEFITS.map((benefit) => (
                        <Box key={benefit} flexDirection="row" alignItems="center" gap="m">
                            <Icon icon={Check} color="accent" />
                            <Text flexShrink={1}>{t(`paywall.benefits.${benefit}`)}</Text>
                        </Box>
                    ))}
                </Box>
            )}
        </Box>
    );
}
