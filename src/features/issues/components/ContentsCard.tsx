import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { IssuePreview } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PreviewCover } from '@/features/issues/components/PreviewCover';
import { formatMinutes } from '@/i18n/formatters';
import { useAppTheme } from '@/theme/theme';
import { useHasLargeText } from '@/theme/useHasLargeText';
import { useIsShortWindow } from '@/theme/useIsShortWindow';

/** The height at the default text size, for the skeleton. */
export const CONTENTS_CARD_HEIGHT = 190;

const REGULAR_LAYOUT = { maxSectionCount: 3, maxTitleLineCount: 2, maxCoverWidth: 116 };
/** Keeps the first row of the queue visible in a short window. */
const COMPACT_LAYOUT = { maxSectionCount: 1, maxTitleLineCount: 1, maxCoverWidth: 56 };
const COVER_WIDTH_RATIO = 0.3;

interface ContentsCardProps {
    preview: IssuePreview;
}

export function ContentsCard({ preview }: ContentsCardProps): ReactElement {
    const { t } = useTranslation('issues');
    const navigation = useNavigation();
    const { colors, spacing, borderRadii } = useAppTheme();
    const hasLargeText = useHasLargeText();
    const { width } = useWindowDimensions();
    const layout = useIsShortWindow() ? COMPACT_LAYOUT : REGULAR_LAYOUT;
    const coverWidth = Math.min(layout.maxCoverWidth, width * COVER_WIDTH_RATIO);
    const { sections, title } = preview;
    const hiddenSectionCount = sections.length - layout.maxSectionCount;

    return (
        <Touchable
            role="button"
            aria-label={t('contents.previewLabel', { title })}
            onPress={() => navigation.navigate('IssuePreview')}
        >
            <LinearGradient
                colors={[colors.surfaceVariant, colors.outline]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={{
                    flexDirection: 'row',
                    alignItems: 'center',
                    gap: spacing.l,
                    padding: spacing.l,
                    borderRadius: borderRadii.card,
                }}
            >
                {!hasLargeText && <PreviewCover preview={preview} width={coverWidth} />}
                <Box flex={1} alignSelf="stretch">
                    <Text variant="sectionLabel">{t('contents.label')}</Text>
                    <Box flexGrow={1}>
                        {sections.length === 0 && (
                            <Text variant="metadata" marginTop="s">
                                {t('contents.empty')}
                            </Text>
                        )}
                        {sections.slice(0, layout.maxSectionCount).map((section, index) => (
                            <Box
                                key={index}
                                flexDirection="row"
                                alignItems="center"
                                gap="s"
                                paddingVertical="s"
                                borderBottomWidth={1}
                                borderColor="track"
                            >
                                <Text
                                    variant="compactTitle"
                                    fontSize={14}
                                    flex={1}
                                    textAlign="left"
                                    numberOfLines={layout.maxTitleLineCount}
                                >
                                    {section.title}
                                </Text>
                                <Text variant="metadata">{formatMinutes(section.minutes)}</Text>
                            </Box>
                        ))}
                    </Box>
                    <Box
                        flexDirection="row"
                        flexWrap="wrap"
                        alignItems="center"
                        justifyContent="space-between"
                        marginTop="s"
                    >
                        <Text variant="actionLabel" color="accent">
                            {t('contents.preview')}
                        </Text>
                        {hiddenSectionCount > 0 && (
                            <Text variant="metadata">
                                {t('contents.moreSections', { count: hiddenSectionCount })}
                            </Text>
                        )}
                    </Box>
                </Box>
            </LinearGradient>
        </Touchable>
    );
}
