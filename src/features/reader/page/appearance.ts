import type { PageAppearance, PageInsets } from '../bridge/pageCommands';

let currentInsets: PageInsets = { top: 0, bottom: 0 };

/** Returns the viewport coordinates between which the app's controls cover nothing. */
export function getReadingArea(): { top: number; bottom: number } {
    return { top: currentInsets.top, bottom: window.innerHeight - currentInsets.bottom };
}

export function applyAppearance(appearance: PageAppearance): void {
    const { fontSize, typeface, lineHeight, isDark, colors, insets } = appearance;
    const root = document.documentElement;
    const properties = {
        ...colors,
        fontSize: `${fontSize}px`,
        lineHeight: String(lineHeight),
        topInset: `${insets.top}px`,
        bottomInset: `${insets.bottom}px`,
    };

    for (const [name, value] of Object.entries(properties)) {
        root.style.setProperty(`--${name}`, value);
    }
    root.classList.toggle('dark', isDark);
    root.classList.toggle('sans', typeface === 'sans');
    currentInsets = insets;
}
