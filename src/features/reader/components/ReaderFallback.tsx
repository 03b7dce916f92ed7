import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { HeaderRow } from '@/features/reader/components/HeaderRow';

interface ReaderFallbackProps {
    caption?: string;
    action?: ReactNode;
    children: ReactNode;
}

/** The screen around any state in which there is no text to read. */
export function ReaderFallback({ caption, action, children }: ReaderFallbackProps): ReactElement {
    return (
        <Screen>
            <HeaderRow caption={caption} action={action} />
            <ScrollBody>{children}</ScrollBody>
        </Screen>
    );
}
