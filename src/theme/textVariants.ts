import { fontFamilies } from '@/theme/fonts';

const { sans, sansMedium, sansSemiBold, serifSemiBold, serifBold, monospace } = fontFamilies;

const bodyText = { fontFamily: sans, fontSize: 15, lineHeight: 22 };

export const textVariants = {
    defaults: { ...bodyText, color: 'onSurface' },
    screenTitle: { fontFamily: serifBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.4 },
    headline: { fontFamily: serifBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
    sheetTitle: { fontFamily: serifSemiBold, fontSize: 22, lineHeight: 28 },
    itemTitle: { fontFamily: serifSemiBold, fontSize: 17, lineHeight: 23 },
    compactTitle: { fontFamily: serifSemiBold, fontSize: 15, lineHeight: 21 },
    buttonLabel: { fontFamily: sansSemiBold, fontSize: 16, lineHeight: 22 },
    bodyText,
    rowLabel: { ...bodyText, fontFamily: sansMedium },
    controlLabel: { fontFamily: sansMedium, fontSize: 14, lineHeight: 20 },
    actionLabel: { fontFamily: sansSemiBold, fontSize: 14, lineHeight: 20 },
    metadata: { fontFamily: sans, fontSize: 13, lineHeight: 18, color: 'onSurfaceVariant' },
    // Inter draws "2x9" as "2×9", and React Native cannot turn its contextual alternates off.
    code: { fontFamily: monospace, fontSize: 13, lineHeight: 18, letterSpacing: -0.4 },
    sectionLabel: {
        fontFamily: sansSemiBold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.9,
        textTransform: 'uppercase',
        color: 'onSurfaceVariant',
    },
    chipLabel: { fontFamily: sansSemiBold, fontSize: 12, lineHeight: 16 },
    tabLabel: { fontFamily: sansMedium, fontSize: 11, lineHeight: 14 },
};
