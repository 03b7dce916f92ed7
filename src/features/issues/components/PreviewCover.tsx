import type { ReactElement } from 'react';

import type { IssuePreview } from '@/api/generated/schema';
import { IssueCover } from '@/components/IssueCover';
import { parseCoverDate } from '@/features/issues/parseCoverDate';

interface PreviewCoverProps {
    preview: IssuePreview;
    width: number;
}

export function PreviewCover({ preview, width }: PreviewCoverProps): ReactElement {
    return (
        <IssueCover
            issueNumber={preview.number}
            width={width}
            date={parseCoverDate(preview.date)}
            articleCount={preview.itemCount > 0 ? preview.itemCount : undefined}
        />
    );
}
