import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useRecentImportsQuery } from '@/features/library/hooks/importQueries';
import { formatProgress, formatResult, isRunning } from '@/features/library/importProgress';
import { formatRelativeTime, joinMetadata } from '@/i18n/formatters';

/** Renders nothing until the account has an import, since most accounts have none. */
export function RecentImports(): ReactElement | null {
    const { t } = useTranslation(['library', 'common']);
    const navigation = useNavigation();
    const { data, error, refetch } = useRecentImportsQuery();

    if (error && !data) {
        const retryAction = { label: t('common:actions.retry'), onPress: refetch };
        return <Notice message={t('importExport.recentFailed')} action={retryAction} />;
    }
    if (!data?.imports.length) return null;

    return (
        <RowGroup label={t('importExport.recent')}>
            {data.imports.map((recentImport) => (
                <Row
                    key={recentImport.id}
                    tile={recentImport.format === 'opml' ? Rss : FileText}
                    title={recentImport.fileName}
                    subtitle={joinMetadata(
                        isRunning(recentImport)
                            ? [t('outcomes.running'), formatProgress(recentImport)]
                            : [
                                  formatRelativeTime(recentImport.createdAt),
                                  formatResult(recentImport),
                              ],
                    )}
                    subtitleColor={isRunning(recentImport) ? 'accent' : 'onSurfaceVariant'}
                    onPress={() =>
                        navigation.navigate('ImportProgress', { importId: recentImport.id })
                    }
                />
            ))}
        </RowGroup>
    );
}
