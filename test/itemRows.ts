import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Item } from '@/api/generated/schema';

type RowElement = ReturnType<typeof screen.getByLabelText>;

// A row's label is "title, source, time, status, minutes".
function getRowPattern(title: string, status = ''): RegExp {
    return new RegExp(`^${title}, .*${status}`);
}

export function findRow(title: string, status?: string): Promise<RowElement> {
    return screen.findByLabelText(getRowPattern(title, status));
}

export function hasRow(title: string, status?: string): boolean {
    return screen.queryByLabelText(getRowPattern(title, status)) !== null;
}

/** Drags the row of `item` by `translationX` points and releases it. */
export async function swipeRow(item: Item, translationX: number): Promise<void> {
    await act(async () =>
        fireGestureHandler(getByGestureTestId(`${item.id}.${item.state}`), [
            { state: State.BEGAN, translationX: 0 },
            { state: State.ACTIVE, translationX: 0 },
            { translationX },
            { state: State.END, translationX },
        ]),
    );
}
