import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactElement } from 'react';

import type { LabeledAction } from '@/components/labeledAction';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import type { SheetHeaderProps } from '@/components/sheets/SheetHeader';
import type { SheetProps } from '@/components/sheets/useSheet';

export interface SheetAction extends LabeledAction {
    icon: LucideIcon;
    description?: string;
    isDescriptionAddress?: boolean;
    isDestructive?: boolean;
    isDisabled?: boolean;
}

interface ActionSheetProps extends SheetProps, SheetHeaderProps {
    /** A `false` entry is omitted, which allows `condition && action`. */
    actions: (SheetAction | false)[];
}

/** A menu. The selected action runs after the sheet has closed, so it can present anything. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
    const selectedAction = useRef<SheetAction | null>(null);

    function selectAction(action: SheetAction): void {
        selectedAction.current = action;
        sheetProps.onClose();
    }

    function runSelectedAction(): void {
        selectedAction.current?.onPress();
        selectedAction.current = null;
    }

    return (
        <BottomSheet {...sheetProps} onClosed={runSelectedAction}>
            <RowGroup>
                {actions
                    .filter((action) => action !== false)
                    .map((action) => (
                        <Row
                            key={action.label}
                            title={action.label}
                            subtitle={action.description}
                            isSubtitleAddress={action.isDescriptionAddress}
                            tile={action.icon}
                            isDestructive={action.isDestructive}
                            isDisabled={action.isDisabled}
                            hasChevron={false}
                            onPress={() => selectAction(action)}
                        />
                    ))}
            </RowGroup>
        </BottomSheet>
    );
}
