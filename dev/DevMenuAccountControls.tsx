import { useMutation, useQueryClient } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { fetchResponse } from '@/api/client';
import { Box } from '@/components/Box';
import { FilterPills } from '@/components/FilterPills';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { showToast } from '@/components/toast/showToast';
import { useAppTheme } from '@/theme/theme';

import {
    approvePendingPurchase,
    FAKE_PURCHASE_OUTCOMES,
    setNextPurchaseOutcome,
    useNextPurchaseOutcome,
} from './billing.fake';
import { getDevApiUrl } from './devApiUrl';

const OUTCOME_OPTIONS = FAKE_PURCHASE_OUTCOMES.map((value) => ({ value, label: value }));

const COMMANDS = [
    { title: 'Approve the pending purchase', icon: Check, runCommand: approvePendingPurchase },
    {
        title: 'Expire the subscription',
        icon: CalendarX,
        runCommand: () => postControlRoute('/store/expire'),
    },
    {
        title: 'Start a grace period',
        icon: Hourglass,
        runCommand: () => postControlRoute('/store/grace'),
    },
    {
        title: 'Revoke the tablet link',
        icon: Unlink,
        runCommand: () => postControlRoute('/tablet/revoke'),
    },
];

interface DevMenuAccountControlsProps {
    onClose: () => void;
}

/** The routes are defined in server/dev/fakes. */
async function postControlRoute(path: string): Promise<void> {
    await fetchResponse(new Request(`${getDevApiUrl()}/dev${path}`, { method: 'POST' }));
}

export function DevMenuAccountControls({ onClose }: DevMenuAccountControlsProps): ReactElement {
    const { spacing } = useAppTheme();
    const queryClient = useQueryClient();
    const nextOutcome = useNextPurchaseOutcome();
    const commandMutation = useMutation({
        mutationFn: (runCommand: () => Promise<void>) => runCommand(),
        onSuccess: () => {
            void queryClient.invalidateQueries();
            onClose();
            showToast({ message: 'Done', tone: 'success' });
        },
    });

    return (
        <>
            <Box gap="xs">
                <SectionLabel label="Next purchase" />
                <Box style={{ marginHorizontal: -spacing.l }}>
                    <FilterPills
                        accessibilityLabel="Next purchase"
                        options={OUTCOME_OPTIONS}
                        value={nextOutcome}
                        onChange={setNextPurchaseOutcome}
                    />
                </Box>
            </Box>
            <RowGroup label="Account">
                {COMMANDS.map(({ title, icon, runCommand }) => (
                    <Row
                        key={title}
                        tile={icon}
                        title={title}
                        hasChevron={false}
                        onPress={() => commandMutation.mutate(runCommand)}
                    />
                ))}
            </RowGroup>
        </>
    );
}
