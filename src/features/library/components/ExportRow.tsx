import Library from 'lucide-react-native/icons/library';
import Rss from 'lucide-react-native/icons/rss';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Spinner } from '@/components/Spinner';
import { useExportMutation, type ExportKind } from '@/features/library/hooks/exportMutations';

const ICONS = { library: Library, opml: Rss };

interface ExportRowProps {
    kind: ExportKind;
}

export function ExportRow({ kind }: ExportRowProps): ReactElement {
    const { t } = useTranslation(['library', 'common']);
    const isOnline = useIsOnline();
    const exportMutation = useExportMutation(kind);
    const content = { tile: ICONS[kind], title: t(`exports.${kind}.title`) };

    if (exportMutation.isPending) {
        return <Row {...content} subtitle={t('exports.preparing')} trailing={<Spinner />} />;
    }
    if (!isOnline) return <Row {...content} subtitle={t('common:offline.needsConnection')} />;

    return (
        <Row
            {...content}
            subtitle={t(`exports.${kind}.description`)}
            trailing={<Icon icon={Share} size={18} color="onSurfaceVariant" />}
            onPress={exportMutation.mutate}
        />
    );
}
