import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { SheetHeader, type SheetHeaderProps } from '@/components/sheets/SheetHeader';
import { SheetPanel } from '@/components/sheets/SheetPanel';
import { useExclusiveModal } from '@/components/sheets/useExclusiveModal';
import type { SheetProps } from '@/components/sheets/useSheet';
import { ToastHost } from '@/components/toast/ToastHost';

interface BottomSheetProps extends SheetProps, SheetHeaderProps {
    /** Runs once the sheet is gone, when iOS can present a picker or a share sheet again. */
    onClosed?: () => void;
    /** Set to false where the user must see the effect of the sheet on the screen behind it. */
    hasScrim?: boolean;
    /** Mounted only while the sheet is visible, so their state resets for each opening. */
    children: ReactNode;
}

/** One sheet shows at a time: a sheet that opens while another is visible waits for it to close. */
export function BottomSheet({
    isOpen,
    onClose,
    onClosed,
    title,
    subtitle,
    hasScrim = true,
    children,
}: BottomSheetProps): ReactElement {
    const modal = useExclusiveModal(isOpen, () => onClosed?.());

    return (
        <Modal
            aria-label={title}
            visible={modal.isVisible}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="none"
            onRequestClose={() => onClose()}
            onDismiss={modal.confirmDismissal}
        >
            {/* A modal is a separate native window, so it needs its own gesture root and toasts. */}
            <GestureHandlerRootView>
                <SheetPanel
                    isOpen={isOpen}
                    onClose={onClose}
                    onExited={modal.dismiss}
                    hasScrim={hasScrim}
                    header={<SheetHeader title={title} subtitle={subtitle} />}
                >
                    {children}
                </SheetPanel>
                <DoubleTapGuard />
                <ToastHost position="top" />
            </GestureHandlerRootView>
        </Modal>
    );
}
