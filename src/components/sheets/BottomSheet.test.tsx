import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { showToast } from '@/components/toast/showToast';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

function DeletionFlow(): ReactElement {
    const menu = useSheet();
    const confirmation = useSheet();

    function confirmDeletion(): void {
        confirmation.close();
        showToast({ message: 'Deleted' });
    }

    return (
        <>
            <Button label="More" onPress={menu.open} />
            <ActionSheet
                {...menu.props}
                title="Menu"
                actions={[{ label: 'Delete', icon: Trash, onPress: confirmation.open }]}
            />
            <ConfirmSheet
                {...confirmation.props}
                title="Delete it?"
                message="This is permanent."
                confirmLabel="Confirm"
                onConfirm={confirmDeletion}
            />
        </>
    );
}

async function expectSheetToClose(title: string): Promise<void> {
    await waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());
}

beforeEach(async () => {
    await renderScreen(<DeletionFlow />);
    await pressButton('More');
});

it('closes when the backdrop is pressed', async () => {
    await pressButton('Close');

    await expectSheetToClose('Menu');
});

it('closes on the Android back button', async () => {
    fireEvent(screen.getByLabelText('Menu'), 'requestClose');

    await expectSheetToClose('Menu');
});

it('presents a second sheet only after the first is dismissed', async () => {
    await pressButton('Delete');

    await screen.findByRole('heading', { name: 'Delete it?' });
    expect(screen.queryByText('Menu')).not.toBeOnTheScreen();
});

it('keeps a toast visible after the sheet that showed it closes', async () => {
    await pressButton('Delete');

    await pressButton('Confirm');

    await expectSheetToClose('Delete it?');
    expect(await screen.findByText('Deleted')).toBeOnTheScreen();
});
