import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import coverPatterns from '@/api/generated/coverArt.json';
import { Box } from '@/components/Box';
import type { Theme } from '@/theme/theme';

interface CoverArtProps {
    /** An issue number, or a string such as a source's id. Equal seeds give the same pattern. */
    seed: number | string;
    size: number;
    borderRadius?: keyof Theme['borderRadii'];
}

export function CoverArt({ seed, size, borderRadius = 'none' }: CoverArtProps): ReactElement {
    const seedNumber = typeof seed === 'number' ? seed : sumCharacterCodes(seed);
    const pattern = coverPatterns[seedNumber % coverPatterns.length];

    return (
        <Box aria-hidden width={size} height={size} borderRadius={borderRadius} overflow="hidden">
            <Svg width={size} height={size} viewBox="0 0 100 100">
                {pattern?.shapes.map(({ path, fill }) => (
                    <Path key={path} d={path} fill={fill} />
                ))}
            </Svg>
        </Box>
    );
}

function sumCharacterCodes(text: string): number {
    return [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
}
