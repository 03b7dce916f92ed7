import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Button } from '@/components/Button';

/** A `Button` whose action needs the server. Offline, it is disabled and says why. */
export function OnlineButton(props: ComponentProps<typeof Button>): ReactElement {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    if (isOnline) return <Button {...props} />;
    return <Button {...props} label={t('offline.needsConnection')} icon={undefined} isDisabled />;
}
