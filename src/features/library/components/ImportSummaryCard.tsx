import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImportIcon from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Import } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { useAnnouncement } from '@/components/useAnnouncement';
import { ImportCount } from '@/features/library/components/ImportCount';
import {
    formatProgress,
    getExplanation,
    getOutcome,
    getProgress,
} from '@/features/library/importProgress';
import { LIMITED_FONT_SCALE } from '@/theme/theme';

const OUTCOME_TILES = {
    running: { content: ImportIcon, tone: 'accent' },
    added: { content: Check, tone: 'success' },
    unchanged: { content: Check, tone: 'neutral' },
    failed: { content: CircleAlert, tone: 'error' },
} as const;

interface ImportSummaryCardProps {
    libraryImport: Import;
}

export function ImportSummaryCard({ libraryImport }: ImportSummaryCardProps): ReactElement {
    const { t } = useTranslation('library');
    const outcome = getOutcome(libraryImport);
    const title = t(`outcomes.${outcome}`);

    useAnnouncement(title);

    return (
        <Card gap="l">
            <Box flexDirection="row" alignItems="center" gap="m">
                <Tile {...OUTCOME_TILES[outcome]} size={48} />
                <Box flex={1}>
                    <Text
                        role="heading"
                        variant="sheetTitle"
                        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                    >
                        {title}
                    </Text>
                    <Text variant="metadata" numberOfLines={1} ellipsizeMode="middle">
                        {libraryImport.fileName}
                    </Text>
                </Box>
                {outcome === 'running' && <Spinner />}
            </Box>
            {outcome === 'running' && (
                <Box gap="s">
                    <ProgressBar
                        accessibilityLabel={title}
                        progress={getProgress(libraryImport)}
                        height={6}
                    />
                    <Text variant="controlLabel">{formatProgress(libraryImport)}</Text>
                </Box>
            )}
            <Box flexDirection="row" gap="s">
                <ImportCount kind="added" count={libraryImport.addedCount} />
                <ImportCount kind="skipped" count={libraryImport.skippedCount} />
                <ImportCount kind="failed" count={libraryImport.failedCount} />
            </Box>
            <Text variant="metadata">{getExplanation(libraryImport)}</Text>
        </Card>
    );
}
