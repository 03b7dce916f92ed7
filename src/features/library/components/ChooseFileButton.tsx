import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Button } from '@/components/Button';

interface ChooseFileButtonProps {
    onPress: () => void;
}

export function ChooseFileButton({ onPress }: ChooseFileButtonProps): ReactElement {
    const { t } = useTranslation(['library', 'common']);
    const isOnline = useIsOnline();

    return (
        <Button
            label={t(isOnline ? 'upload.choose' : 'common:offline.needsConnection')}
            isDisabled={!isOnline}
            onPress={onPress}
        />
    );
}
