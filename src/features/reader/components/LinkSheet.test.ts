import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createItem } from '@test/fixtures/item';
import { getRequestBodies } from '@test/fixtures/itemApi';
import { renderReader } from '@test/fixtures/readerPage';
import { pressButton } from '@test/userActions';

const LINK_URL = 'https://example.org/tides';

it('saves a pressed link', async () => {
    const { api, page } = await renderReader(createItem());
    await page.sendEvent({ type: 'linkPressed', url: LINK_URL, text: 'Tides' });

    await pressButton('Save to Inkfold');

    await screen.findByText('Saved');
    expect(getRequestBodies(api, 'post', '/items')).toMatchObject([{ url: LINK_URL }]);
});

it('opens a pressed link in the browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { page } = await renderReader(createItem());
    await page.sendEvent({ type: 'linkPressed', url: LINK_URL, text: 'Tides' });

    await pressButton('Open in browser');

    await waitFor(() => expect(openUrl).toHaveBeenCalledWith(LINK_URL));
});

it('names the saved link in the toast', async () => {
    const { page } = await renderReader(createItem());
    await page.sendEvent({ type: 'linkPressed', url: LINK_URL, text: 'Tides' });

    await pressButton('Save to Inkfold');

    expect(await screen.findByText('example.org/tides')).toBeOnTheScreen();
});
