import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAppTheme, type ColorName } from '@/theme/theme';

interface SpinnerProps {
    color?: ColorName;
}

export function Spinner({ color = 'onSurfaceVariant' }: SpinnerProps): ReactElement {
    const { colors } = useAppTheme();

    return <ActivityIndicator aria-hidden color={colors[color]} />;
}
