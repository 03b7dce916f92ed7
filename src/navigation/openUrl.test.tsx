import { act, screen } from '@testing-library/react-native';
import { Linking, View } from 'react-native';

import { openUrl } from '@/navigation/openUrl';
import { renderScreen } from '@test/renderScreen';

it('shows the URL when no app handles it', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));
    await renderScreen(<View />);

    await act(() => openUrl('https://example.org/terms'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/example.org\/terms/);
});
