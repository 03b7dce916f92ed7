import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';

interface FieldErrorProps {
    message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
    useAnnouncement(message);

    return (
        <Box flexDirection="row" gap="s">
            <Icon icon={CircleAlert} size={17} color="error" />
            <Text role="alert" variant="metadata" color="error" flex={1}>
                {message}
            </Text>
        </Box>
    );
}
