import type { ReactElement } from 'react';

import { playHaptic } from '@/components/haptics';
import { RowContent, type RowContentProps } from '@/components/RowContent';
import { SelectionMark } from '@/components/SelectionMark';
import { Touchable } from '@/components/Touchable';
import { DISABLED_OPACITY } from '@/theme/theme';

interface SelectableRowProps extends RowContentProps {
    role: 'checkbox' | 'radio';
    isSelected: boolean;
    onPress: () => void;
    isDisabled?: boolean;
}

export function SelectableRow({
    role,
    isSelected,
    onPress,
    isDisabled = false,
    trailing,
    ...contentProps
}: SelectableRowProps): ReactElement {
    function handlePress(): void {
        playHaptic('selection');
        onPress();
    }

    return (
        <Touchable
            role={role}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={handlePress}
            opacity={isDisabled ? DISABLED_OPACITY : 1}
        >
            <RowContent
                {...contentProps}
                trailing={
                    <>
                        {trailing}
                        <SelectionMark isSelected={isSelected} />
                    </>
                }
            />
        </Touchable>
    );
}
