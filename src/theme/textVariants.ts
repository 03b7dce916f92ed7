import { fontFamilies } from '@/theme/fonts';

const { sans, sansMedium, sansSemiBold, serifSemiBold, serifBold } = fontFamilies;

const bodyText = { fontFamily: sans, fontSize: 15, lineHeight: 22 };

export const textVariants = {
    // Inter's contextual alternates would turn "2x9" in an address or a code into "2×9".
    defaults: { ...bodyText, color: 'onSurface', fontVariant: ['no-contextual' as const] },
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
