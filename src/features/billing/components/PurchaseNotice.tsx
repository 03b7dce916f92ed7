import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/getErrorMessage';
import { Notice } from '@/components/Notice';
import type { PurchaseMutation } from '@/features/billing/hooks/billingQueries';

const ERROR_STYLE = { tone: 'error', icon: CircleAlert } as const;
const WAITING_STYLE = { tone: 'accent', icon: Clock } as const;
const NEUTRAL_STYLE = { tone: 'neutral', icon: Info } as const;

const OUTCOME_STYLES = {
    pending: WAITING_STYLE,
    unverified: WAITING_STYLE,
    upcoming: WAITING_STYLE,
    cancelled: NEUTRAL_STYLE,
    alreadyOwned: NEUTRAL_STYLE,
    notOwned: NEUTRAL_STYLE,
    refused: ERROR_STYLE,
    storeUnavailable: ERROR_STYLE,
    suspended: ERROR_STYLE,
    expired: ERROR_STYLE,
};

interface PurchaseNoticeProps {
    purchase: PurchaseMutation;
}

/** Explains why the last store request did not end in a subscription. */
export function PurchaseNotice({ purchase }: PurchaseNoticeProps): ReactElement | null {
    const { t } = useTranslation('billing');
    const { data: outcome, error } = purchase;

    if (error) return <Notice {...ERROR_STYLE} message={getErrorMessage(error)} />;
    if (!outcome || outcome === 'entitled') return null;
    return <Notice {...OUTCOME_STYLES[outcome]} message={t(`outcomes.${outcome}`)} isAnnounced />;
}
