import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Box } from '@/components/Box';
import { IssueCover } from '@/components/IssueCover';
import { useFittedCoverWidth } from '@/components/useFittedCoverWidth';

const MAX_WINDOW_WIDTH_RATIO = 0.48;
const MIN_WIDTH = 96;
const MAX_WIDTH = 220;
/** The height of the title, the buttons and the safe areas. */
const RESERVED_HEIGHT = 500;
const SIDE_COVER_SCALE = 0.8;
const SIDE_COVERS = [
    { issueNumber: 10, articleCount: 6, offsetRatio: -0.46, rotate: '-9deg' },
    { issueNumber: 11, articleCount: 5, offsetRatio: 0.46, rotate: '9deg' },
];

export function WelcomeCovers(): ReactElement {
    const windowWidth = useWindowDimensions().width;
    const [today] = useState(() => new Date());
    const width = useFittedCoverWidth({
        reservedHeight: RESERVED_HEIGHT,
        minWidth: MIN_WIDTH,
        maxWidth: Math.min(MAX_WIDTH, windowWidth * MAX_WINDOW_WIDTH_RATIO),
    });

    return (
        <Box alignItems="center" justifyContent="flex-end">
            {SIDE_COVERS.map(({ offsetRatio, rotate, ...cover }) => (
                <Box
                    key={cover.issueNumber}
                    position="absolute"
                    bottom={width * 0.06}
                    style={{ transform: [{ translateX: width * offsetRatio }, { rotate }] }}
                >
                    <IssueCover {...cover} width={width * SIDE_COVER_SCALE} />
                </Box>
            ))}
            <IssueCover issueNumber={12} width={width} date={today} articleCount={4} />
        </Box>
    );
}
