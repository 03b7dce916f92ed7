import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Source } from '@/api/generated/schema';
import { playHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { useUpdateSourceMutation } from '@/features/sources/hooks/sourceMutations';

interface MuteButtonProps {
    source: Source;
}

export function MuteButton({ source }: MuteButtonProps): ReactElement {
    const { t } = useTranslation('sources');
    const updateMutation = useUpdateSourceMutation();
    const { muted, title } = source;

    function toggleMute(): void {
        playHaptic('selection');
        updateMutation.mutate({ source, changes: { muted: !muted } });
    }

    return (
        <IconButton
            icon={muted ? BellOff : Bell}
            accessibilityLabel={t(muted ? 'mute.unmute' : 'mute.mute', { title })}
            variant="plain"
            color={muted ? 'onSurfaceVariant' : 'onSurface'}
            onPress={toggleMute}
        />
    );
}
