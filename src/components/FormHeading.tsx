import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { LIMITED_FONT_SCALE } from '@/theme/theme';

interface FormHeadingProps {
    /** Shown above the title. */
    label?: string;
    title: string;
    message: string;
}

/** Opens a step of a sign-in or set-up flow. */
export function FormHeading({ label, title, message }: FormHeadingProps): ReactElement {
    useAnnouncement(title);

    return (
        <Box gap="s" marginTop="s">
            {label ? <Text variant="sectionLabel">{label}</Text> : null}
            <Text role="heading" variant="headline" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                {title}
            </Text>
            <Text color="onSurfaceVariant">{message}</Text>
        </Box>
    );
}
