import { createTheme, useTheme } from '@shopify/restyle';

import { textVariants } from '@/theme/textVariants';

export const lightTheme = createTheme({
    colors: {
        background: '#F5F0E6',
        translucentBackground: '#F5F0E6E0',
        transparentBackground: '#F5F0E600',
        surface: '#FCF9F3',
        surfaceVariant: '#EDE8DC',
        outline: '#E0D9CC',
        controlOutline: '#8A8178',
        track: '#D6CFC2',
        onSurface: '#1C1917',
        onSurfaceVariant: '#655E58',
        inverseSurface: '#292524',
        onInverseSurface: '#FCF9F3',
        accent: '#9A3412',
        accentContainer: '#F5E1D3',
        inverseAccent: '#F0A579',
        success: '#166534',
        successContainer: '#DFEBDA',
        error: '#B91C1C',
        errorContainer: '#F8E0DB',
        scrim: '#0C0A0973',
        transparent: 'transparent',
    },
    spacing: { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 },
    borderRadii: { none: 0, tile: 10, input: 12, button: 14, card: 16, sheet: 24, round: 999 },
    textVariants,
});

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];

export const darkTheme: Theme = {
    ...lightTheme,
    colors: {
        background: '#0C0A09',
        translucentBackground: '#0C0A09E0',
        transparentBackground: '#0C0A0900',
        surface: '#1C1917',
        surfaceVariant: '#292524',
        outline: '#2E2A27',
        controlOutline: '#78716C',
        track: '#44403C',
        onSurface: '#F5F0E6',
        onSurfaceVariant: '#A8A29E',
        inverseSurface: '#E7E0D2',
        onInverseSurface: '#0C0A09',
        accent: '#F0A579',
        accentContainer: '#3A2114',
        inverseAccent: '#9A3412',
        success: '#86D6A0',
        successContainer: '#14291B',
        error: '#F59C94',
        errorContainer: '#3A1715',
        scrim: '#00000099',
        transparent: 'transparent',
    },
};

/** Foreground and background pairs of chips and tiles. */
export const toneColors = {
    neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
    accent: { foreground: 'accent', background: 'accentContainer' },
    success: { foreground: 'success', background: 'successContainer' },
    error: { foreground: 'error', background: 'errorContainer' },
} as const;

export type Tone = keyof typeof toneColors;

/** A cover depicts printed paper, so its colours are the same in both themes. */
export const coverColors = {
    ink: '#1C1917',
    paperGradient: ['#E9E3D6', '#FFFDF8', '#F3EDE0'],
} as const;

export const shadows = {
    floating: '0 6px 16px rgba(28, 25, 23, 0.28)',
    cover: '0 1px 2px rgba(28, 25, 23, 0.16), 0 4px 12px rgba(28, 25, 23, 0.16)',
};

export const sizes = { touchTarget: 44, button: 52, floatingButton: 56 };

/** Layout props that centre the content in a readable column on a tablet or an unfolded phone. */
export const contentColumnProps = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const DISABLED_OPACITY = 0.4;

/** Limits the system text scale for large titles and for text in a container of fixed size. */
export const LIMITED_FONT_SCALE = 1.3;

export function useAppTheme(): Theme {
    return useTheme<Theme>();
}
