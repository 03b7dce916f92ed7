import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';

interface SelectionMarkProps {
    isSelected: boolean;
}

/** The visible state of a checkbox or radio. The control that contains it carries the role. */
export function SelectionMark({ isSelected }: SelectionMarkProps): ReactElement {
    return (
        <Box
            width={24}
            height={24}
            alignItems="center"
            justifyContent="center"
            borderRadius="round"
            borderWidth={1.5}
            borderColor={isSelected ? 'inverseSurface' : 'controlOutline'}
            backgroundColor={isSelected ? 'inverseSurface' : 'transparent'}
        >
            {isSelected && (
                <Icon icon={Check} size={14} strokeWidth={2.4} color="onInverseSurface" />
            )}
        </Box>
    );
}
