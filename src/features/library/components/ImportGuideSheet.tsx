import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportFormat } from '@/api/generated/schema';
import { InstructionList } from '@/components/InstructionList';
import { OnlineButton } from '@/components/OnlineButton';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import type { SheetProps } from '@/components/sheets/useSheet';
import { Text } from '@/components/Text';

interface ImportGuideSheetProps extends SheetProps {
    format: ImportFormat;
    /** Runs once the sheet has closed, when iOS can present the picker. */
    onChooseFile: () => void;
}

export function ImportGuideSheet({
    format,
    onChooseFile,
    ...sheetProps
}: ImportGuideSheetProps): ReactElement {
    const { t } = useTranslation('library');
    const isPickerRequested = useRef(false);
    const steps: readonly string[] = t(`guides.${format}.steps`, { returnObjects: true });

    function requestPicker(): void {
        isPickerRequested.current = true;
        sheetProps.onClose();
    }

    function openRequestedPicker(): void {
        if (isPickerRequested.current) onChooseFile();
        isPickerRequested.current = false;
    }

    return (
        <BottomSheet
            {...sheetProps}
            title={t(`guides.${format}.title`)}
            onClosed={openRequestedPicker}
        >
            <InstructionList steps={steps.map((title) => ({ title }))} />
            <Text variant="metadata">{t(`guides.${format}.note`)}</Text>
            <OnlineButton label={t('upload.choose')} onPress={requestPicker} />
        </BottomSheet>
    );
}
