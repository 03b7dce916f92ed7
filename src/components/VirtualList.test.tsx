import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { VirtualList } from '@/components/VirtualList';
import { AppThemeProvider } from '@/theme/AppThemeProvider';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 100 } } };

function createList(names: string[]): ReactElement {
    return (
        <VirtualList
            testID="list"
            data={names}
            keyExtractor={(name) => name}
            renderItem={({ item }) => <Text>{item}</Text>}
        />
    );
}

it.each([
    ['was removed', ['first']],
    ['moved to a lower index', ['third']],
])('accepts a late layout event of a row that %s', (_change, remainingNames) => {
    render(createList(['first', 'second', 'third']), { wrapper: AppThemeProvider });
    const lastCell = screen
        .getByTestId('list')
        .find(({ type, props }) => typeof type === 'string' && props.index === 2);
    const { onLayout } = lastCell.props;

    screen.rerender(createList(remainingNames));

    expect(() => act(() => onLayout(LAYOUT_EVENT))).not.toThrow();
});
