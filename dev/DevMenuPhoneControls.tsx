import Plane from 'lucide-react-native/icons/plane';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { Switch } from '@/components/Switch';
import { TextField } from '@/components/TextField';

import { getDevApiUrl } from './devApiUrl';
import { setSimulatedOffline, useIsSimulatedOffline } from './network.fake';
import { simulateShare } from './shareIntent.fake';

interface DevMenuPhoneControlsProps {
    onClose: () => void;
}

/** The dev server fetches the sample site over loopback, on the port after the API's. */
function getSampleArticleUrl(): string {
    const { port } = new URL(getDevApiUrl());
    return `http://127.0.0.1:${Number(port) + 1}/outland/two-clocks`;
}

export function DevMenuPhoneControls({ onClose }: DevMenuPhoneControlsProps): ReactElement {
    const isOffline = useIsSimulatedOffline();
    const [sharedText, setSharedText] = useState(getSampleArticleUrl);

    function shareText(): void {
        onClose();
        simulateShare(sharedText);
    }

    return (
        <Box gap="s">
            <SectionLabel label="Phone" />
            <TextField
                label="Shared text"
                isLabelHidden
                icon={Share}
                value={sharedText}
                onChangeText={setSharedText}
                action={{ label: 'Share', onPress: shareText }}
                autoCapitalize="none"
                autoCorrect={false}
                selectTextOnFocus
                onSubmitEditing={shareText}
            />
            <RowGroup>
                <Row
                    tile={Plane}
                    title="Offline"
                    control={
                        <Switch
                            accessibilityLabel="Offline"
                            isOn={isOffline}
                            onChange={setSimulatedOffline}
                        />
                    }
                />
            </RowGroup>
        </Box>
    );
}
