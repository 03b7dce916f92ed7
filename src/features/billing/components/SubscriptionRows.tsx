import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Store } from '@/api/generated/schema';
import { getErrorMessage } from '@/api/getErrorMessage';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Spinner } from '@/components/Spinner';
import { showToast } from '@/components/toast/showToast';
import { usePurchaseMutation } from '@/features/billing/hooks/billingQueries';
import { openStoreSubscriptions } from '@/features/billing/openStoreSubscriptions';

interface SubscriptionRowsProps {
    /** The store that bills the account, if any. */
    store: Store | null;
}

export function SubscriptionRows({ store }: SubscriptionRowsProps): ReactElement {
    const { t } = useTranslation('billing');
    const purchase = usePurchaseMutation();

    function restorePurchases(): void {
        purchase.mutate(
            { type: 'restore' },
            {
                onSuccess: (outcome) => {
                    if (outcome === 'entitled') {
                        showToast({ message: t('restored'), tone: 'success' });
                    } else {
                        showToast({ message: t(`outcomes.${outcome}`) });
                    }
                },
                onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
            },
        );
    }

    return (
        <RowGroup label={t('subscription')}>
            {store && (
                <Row
                    title={t('manage.title')}
                    subtitle={t('manage.description', { store: t(`stores.${store}`) })}
                    tile={CreditCard}
                    trailing={<Icon icon={ExternalLink} size={18} color="onSurfaceVariant" />}
                    onPress={() => openStoreSubscriptions(store)}
                />
            )}
            <Row
                title={t('restore')}
                tile={RotateCcw}
                trailing={purchase.isPending && <Spinner />}
                hasChevron={false}
                isDisabled={purchase.isPending}
                onPress={restorePurchases}
            />
        </RowGroup>
    );
}
