import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportFormat } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { SectionLabel } from '@/components/SectionLabel';
import { useSheet } from '@/components/sheets/useSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ImportGuideSheet } from '@/features/library/components/ImportGuideSheet';

const FORMATS: ImportFormat[] = [
    'pocket',
    'instapaper',
    'readwise',
    'omnivore',
    'wallabag',
    'opml',
    'inkfold',
];

interface ImportGuidesProps {
    onChooseFile: () => void;
}

/** Lists the supported apps. Each opens the steps that produce its export. */
export function ImportGuides({ onChooseFile }: ImportGuidesProps): ReactElement {
    const { t } = useTranslation('library');
    const guideSheet = useSheet<ImportFormat>();

    return (
        <Box gap="s">
            <SectionLabel label={t('importExport.guides')} />
            <Box flexDirection="row" flexWrap="wrap" gap="s">
                {FORMATS.map((format) => (
                    <Touchable
                        key={format}
                        role="button"
                        onPress={() => guideSheet.open(format)}
                        flexGrow={1}
                        alignItems="center"
                        justifyContent="center"
                        paddingHorizontal="m"
                        borderRadius="round"
                        backgroundColor="surfaceVariant"
                    >
                        <Text variant="controlLabel">{t(`formats.${format}`)}</Text>
                    </Touchable>
                ))}
            </Box>
            {guideSheet.value && (
                <ImportGuideSheet
                    {...guideSheet.props}
                    format={guideSheet.value}
                    onChooseFile={onChooseFile}
                />
            )}
        </Box>
    );
}
