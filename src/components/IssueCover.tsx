import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View, type TextStyle, type ViewStyle } from 'react-native';

import { CoverArt } from '@/components/CoverArt';
import { formatDate, joinMetadata } from '@/i18n/formatters';
import { fontFamilies } from '@/theme/fonts';
import { coverColors, shadows } from '@/theme/theme';

const ART_WIDTH_RATIO = 0.84;

interface IssueCoverProps {
    issueNumber: number;
    width: number;
    date?: Date | string;
    articleCount?: number;
}

interface CoverStyles {
    page: ViewStyle;
    masthead: TextStyle;
    footer: ViewStyle;
    caption: TextStyle;
}

/** A decorative picture of an issue's cover. Its height is 1.36 times `width`. */
export function IssueCover({
    issueNumber,
    width,
    date,
    articleCount,
}: IssueCoverProps): ReactElement {
    const { t } = useTranslation();
    const styles = createCoverStyles(width);
    const details = joinMetadata([
        date && formatDate(date, 'short'),
        articleCount !== undefined && t('articleCount', { count: articleCount }),
    ]);

    return (
        // LinearGradient ignores aria-hidden on iOS.
        <View aria-hidden>
            <LinearGradient
                colors={coverColors.paperGradient}
                locations={[0, 0.06, 1]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 0 }}
                style={styles.page}
            >
                <Text allowFontScaling={false} style={styles.masthead}>
                    {t('appName')}
                </Text>
                <CoverArt seed={issueNumber} size={width * ART_WIDTH_RATIO} />
                <View style={styles.footer}>
                    <Text allowFontScaling={false} style={styles.caption}>
                        {t('coverNumber', { issueNumber })}
                    </Text>
                    <Text allowFontScaling={false} style={styles.caption}>
                        {details}
                    </Text>
                </View>
            </LinearGradient>
        </View>
    );
}

function createCoverStyles(width: number): CoverStyles {
    return {
        page: {
            width,
            height: width * 1.36,
            paddingTop: width * 0.06,
            paddingHorizontal: (width * (1 - ART_WIDTH_RATIO)) / 2,
            borderRadius: Math.max(3, width * 0.03),
            boxShadow: shadows.cover,
        },
        masthead: {
            fontFamily: fontFamilies.serifBold,
            fontSize: width * 0.185,
            lineHeight: width * 0.26,
            letterSpacing: width * -0.003,
            color: coverColors.ink,
        },
        footer: {
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-between',
        },
        caption: {
            fontFamily: fontFamilies.sansSemiBold,
            fontSize: width * 0.056,
            color: coverColors.ink,
        },
    };
}
