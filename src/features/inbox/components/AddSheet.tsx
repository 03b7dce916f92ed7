import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import type { SheetProps } from '@/components/sheets/useSheet';
import { ADD_KINDS, type AddKind } from '@/features/inbox/addKinds';
import { AddFileForm } from '@/features/inbox/components/AddFileForm';
import { AddLinkForm } from '@/features/inbox/components/AddLinkForm';
import { useFileUpload } from '@/features/inbox/hooks/useFileUpload';
import { FollowFeedForm } from '@/features/sources/components/FollowFeedForm';

interface AddSheetProps extends SheetProps {
    kind: AddKind;
    onChangeKind: (kind: AddKind) => void;
    onAdded: () => void;
}

export function AddSheet({
    kind,
    onChangeKind,
    onAdded,
    ...sheetProps
}: AddSheetProps): ReactElement {
    const { t } = useTranslation('inbox');
    // The draft and the upload live here, so that they outlast their forms.
    const [linkText, setLinkText] = useState('');
    const upload = useFileUpload({
        isFormVisible: sheetProps.isOpen && kind === 'file',
        onUploaded: onAdded,
    });

    return (
        <BottomSheet {...sheetProps} title={t('add.title')}>
            <SegmentedControl
                accessibilityLabel={t('add.kinds.label')}
                options={ADD_KINDS.map((value) => ({ value, label: t(`add.kinds.${value}`) }))}
                value={kind}
                onChange={onChangeKind}
            />
            {kind === 'link' && (
                <AddLinkForm text={linkText} onChangeText={setLinkText} onSaved={onAdded} />
            )}
            {kind === 'file' && <AddFileForm upload={upload} />}
            {kind === 'feed' && <FollowFeedForm onFollowed={onAdded} />}
        </BottomSheet>
    );
}
