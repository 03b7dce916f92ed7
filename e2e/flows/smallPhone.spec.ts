import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

const VIEWPORT = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 253;

test.use({ viewport: VIEWPORT });

test('keeps the error of a field above the keyboard', async ({ app, page }) => {
    await app.launchApp();
    await app.tapButton('Continue with e-mail');
    await app.getField('E-mail address').fill('maren@');
    await page.setViewportSize({ ...VIEWPORT, height: VIEWPORT.height - KEYBOARD_HEIGHT });

    await app.tapButton('Send code');

    await expect(app.screen.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('keeps the purchase button in view below a notice', async ({ app, account }) => {
    await app.launchApp(account);
    await app.openTab('Account');
    await app.tapButton('Subscribe');
    const purchaseButton = app.getButton('Start 14-day free trial');
    await purchaseButton.waitFor();

    await app.tapButton('Restore purchases');

    await expect(app.getText(/has no Inkfold subscription/)).toBeVisible();
    await expect(purchaseButton).toBeInViewport({ ratio: 1 });
});
