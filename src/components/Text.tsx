import { createText } from '@shopify/restyle';
import type { ComponentProps, ReactElement } from 'react';

import type { Theme } from '@/theme/theme';

const ThemedText = createText<Theme>();

export function Text(props: ComponentProps<typeof ThemedText>): ReactElement {
    // As in a system label, Korean words stay whole and a last line gets more than one word.
    return <ThemedText lineBreakStrategyIOS="standard" {...props} />;
}
