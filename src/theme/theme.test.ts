import { darkTheme, lightTheme, toneColors, type ColorName } from '@/theme/theme';

const MIN_TEXT_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const TEXT_COLORS: ColorName[] = ['onSurface', 'onSurfaceVariant', 'accent', 'success', 'error'];
const SURFACE_COLORS: ColorName[] = ['background', 'surface', 'surfaceVariant'];

const COLOR_PAIRS: { foreground: ColorName; background: ColorName }[] = [
    ...TEXT_COLORS.flatMap((foreground) =>
        SURFACE_COLORS.map((background) => ({ foreground, background })),
    ),
    ...Object.values(toneColors),
    { foreground: 'onInverseSurface', background: 'inverseSurface' },
    { foreground: 'onInverseSurface', background: 'error' },
    { foreground: 'inverseAccent', background: 'inverseSurface' },
];

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
    const channels = Buffer.from(color.slice(1), 'hex');
    return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
        const value = channels.readUInt8(index) / 255;
        return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
    }, 0);
}

function getContrast(foreground: string, background: string): number {
    const luminances = [foreground, background].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
    ['light', lightTheme],
    ['dark', darkTheme],
])('meets MIN_TEXT_CONTRAST in the %s theme', (_name, { colors }) => {
    const failingPairs = COLOR_PAIRS.filter(
        ({ foreground, background }) =>
            getContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
});
