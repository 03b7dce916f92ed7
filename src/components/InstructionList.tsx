import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { openUrl } from '@/navigation/openUrl';

interface InstructionListProps {
    label?: string;
    steps: readonly { title: string; subtitle?: string }[];
    /** The web page that pressing the first step opens. */
    url?: string;
}

/** Numbered steps that the user follows outside the app. */
export function InstructionList({ label, steps, url }: InstructionListProps): ReactElement {
    const linkProps = url && {
        onPress: () => openUrl(url),
        trailing: <Icon icon={ExternalLink} size={18} />,
    };

    return (
        <RowGroup label={label}>
            {steps.map((step, index) => (
                <Row key={step.title} {...step} tile={index + 1} {...(index === 0 && linkProps)} />
            ))}
        </RowGroup>
    );
}
