import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';

interface SignInPromptProps {
    heading: string;
    message: string;
}

export function SignInPrompt({ heading, message }: SignInPromptProps): ReactElement {
    return (
        <Box gap="s" marginVertical="s">
            <Text role="heading" variant="headline">
                {heading}
            </Text>
            <Text color="onSurfaceVariant">{message}</Text>
        </Box>
    );
}
