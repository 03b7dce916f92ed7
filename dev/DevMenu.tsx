import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { Touchable } from '@/components/Touchable';
import { useSession } from '@/features/auth/stores/sessionStore';

import { DevMenuAccountControls } from './DevMenuAccountControls';
import { DevMenuPhoneControls } from './DevMenuPhoneControls';

/** Narrower than the screen margin, so the handle covers no control. */
const HANDLE_WIDTH = 14;

/** Opens from a handle on the right edge and controls the fakes. */
export function DevMenu(): ReactElement {
    const session = useSession();
    const sheet = useSheet();

    return (
        <>
            <Touchable
                role="button"
                aria-label="Dev menu"
                onPress={() => sheet.open()}
                position="absolute"
                top="45%"
                right={0}
                minWidth={HANDLE_WIDTH}
                alignItems="flex-end"
                justifyContent="center"
            >
                <Box width={3} height={32} borderRadius="round" backgroundColor="outline" />
            </Touchable>
            <BottomSheet {...sheet.props} title="Dev menu" subtitle="Not part of a release build">
                <DevMenuPhoneControls onClose={sheet.close} />
                {session && <DevMenuAccountControls onClose={sheet.close} />}
            </BottomSheet>
        </>
    );
}
