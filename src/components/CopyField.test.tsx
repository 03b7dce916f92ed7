import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Dimensions } from 'react-native';

import { CopyField } from '@/components/CopyField';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

describe('with fontScale=2', () => {
    beforeEach(async () => {
        Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
        await renderScreen(<CopyField label="address" value="ana@example.com" />);
    });

    it('breaks an address before its @', () => {
        expect(screen.getByText(/^ana\s@example.com$/)).toBeOnTheScreen();
    });

    it('copies the address without the line break', async () => {
        await pressButton('Copy address');

        expect(setStringAsync).toHaveBeenCalledWith('ana@example.com');
    });
});
