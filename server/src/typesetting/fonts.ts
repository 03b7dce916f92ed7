import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { isMostlyInScript } from './articleLocale.js';

const REGULAR_AND_BOLD = ['400Regular', '700Bold'];
const TEXT_STYLES = [...REGULAR_AND_BOLD, '600SemiBold', '400Regular_Italic', '700Bold_Italic'];

/** assets/pdf/theme.typ lists these families by name. `scripts` are Unicode script names. */
const FONT_PACKAGES = [
    { name: 'literata', styles: TEXT_STYLES, scripts: ['Common', 'Latin', 'Greek', 'Cyrillic'] },
    { name: 'inter', styles: TEXT_STYLES },
    { name: 'jetbrains-mono' },
    { name: 'noto-emoji', styles: ['400Regular'] },
    { name: 'noto-naskh-arabic', scripts: ['Arabic'] },
    { name: 'noto-sans-armenian', scripts: ['Armenian'] },
    { name: 'noto-sans-ethiopic', scripts: ['Ethiopic'] },
    { name: 'noto-sans-georgian', scripts: ['Georgian'] },
    { name: 'noto-sans-sc', scripts: ['Han', 'Hiragana', 'Katakana'] },
    { name: 'noto-sans-tamil', scripts: ['Tamil'] },
    { name: 'noto-sans-thai', scripts: ['Thai'] },
    { name: 'noto-serif-bengali', scripts: ['Bengali'] },
    { name: 'noto-serif-devanagari', scripts: ['Devanagari'] },
    { name: 'noto-serif-hebrew', scripts: ['Hebrew'] },
    { name: 'noto-serif-kr', scripts: ['Hangul'] },
    { name: 'noto-serif-telugu', scripts: ['Telugu'] },
];

const SCRIPT_CLASSES = FONT_PACKAGES.flatMap(({ scripts = [] }) =>
    scripts.map((script) => `\\p{Script=${script}}`),
);
const UNSUPPORTED_SCRIPT_PATTERN = new RegExp(`[^${SCRIPT_CLASSES.join('')}]`, 'u');

export function listFontDirectories(): string[] {
    const require = createRequire(import.meta.url);
    return FONT_PACKAGES.flatMap(({ name, styles = REGULAR_AND_BOLD }) => {
        const packageDirectory = dirname(require.resolve(`@expo-google-fonts/${name}`));
        return styles.map((style) => join(packageDirectory, style));
    });
}

/** Whether `text` is mostly in a script that no bundled font has. */
export function lacksFont(text: string): boolean {
    return isMostlyInScript(text, UNSUPPORTED_SCRIPT_PATTERN);
}
