import type { ReactElement } from 'react';

import { Box } from '@/components/Box';

export function Divider(): ReactElement {
    return <Box height={1} backgroundColor="outline" />;
}
