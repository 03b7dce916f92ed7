import type { TextRange } from '@/features/reader/bridge/pageEvents';

/** The heights, in points, that the app's controls cover at the edges of the page. */
export interface PageInsets {
    top: number;
    bottom: number;
}

export interface PageAppearance {
    fontSize: number;
    typeface: 'serif' | 'sans';
    lineHeight: number;
    isDark: boolean;
    /** Each becomes a CSS custom property of the same name. */
    colors: Record<string, string>;
    insets: PageInsets;
}

export interface PageHighlight {
    id: string;
    range: TextRange;
    hasNote: boolean;
}

/** The page ignores these once the user has moved. */
export type RestoreCommand =
    { type: 'restorePosition'; position: number } | { type: 'restoreRange'; range: TextRange };

/** A message from the app to the page script. */
export type PageCommand =
    | RestoreCommand
    | { type: 'setAppearance'; appearance: PageAppearance }
    | { type: 'goToBlock'; blockIndex: number }
    | { type: 'turnPage'; step: number }
    | { type: 'setImage'; source: string; dataUri: string | null }
    | { type: 'retryImages' }
    | { type: 'closeOverlay' }
    | { type: 'setHighlights'; highlights: PageHighlight[] }
    | { type: 'clearSelection' }
    | { type: 'listSentences' }
    | { type: 'setSpokenBlock'; blockIndex: number | null };
