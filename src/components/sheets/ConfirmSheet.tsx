import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import type { SheetProps } from '@/components/sheets/useSheet';
import { Text } from '@/components/Text';

interface ConfirmSheetProps extends SheetProps {
    title: string;
    /** States the consequence. */
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    /** The sheet stays open, so that a failure can be retried. Close it on success. */
    onConfirm: () => void;
    isDestructive?: boolean;
    isLoading?: boolean;
}

export function ConfirmSheet({
    message,
    confirmLabel,
    cancelLabel,
    onConfirm,
    isDestructive = false,
    isLoading = false,
    ...sheetProps
}: ConfirmSheetProps): ReactElement {
    const { t } = useTranslation();

    return (
        <BottomSheet {...sheetProps}>
            <Text color="onSurfaceVariant">{message}</Text>
            <Box gap="s" marginTop="xs">
                <Button
                    label={confirmLabel}
                    variant={isDestructive ? 'destructive' : 'primary'}
                    isLoading={isLoading}
                    onPress={onConfirm}
                />
                <Button
                    label={cancelLabel ?? t('actions.cancel')}
                    variant="secondary"
                    onPress={sheetProps.onClose}
                />
            </Box>
        </BottomSheet>
    );
}
