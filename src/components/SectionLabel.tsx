import type { ReactElement } from 'react';

import { Text } from '@/components/Text';

interface SectionLabelProps {
    label: string;
}

export function SectionLabel({ label }: SectionLabelProps): ReactElement {
    return (
        <Text role="heading" variant="sectionLabel" paddingHorizontal="xs" paddingTop="xs">
            {label}
        </Text>
    );
}
