import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Globe from 'lucide-react-native/icons/globe';
import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/generated/schema';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { AppearanceRow } from '@/features/account/components/AppearanceRow';
import { DeliveryRows } from '@/features/account/components/DeliveryRows';
import { getTimeZoneCity } from '@/features/account/timeZones';
import { PlanCard } from '@/features/billing/components/PlanCard';
import { SubscriptionRows } from '@/features/billing/components/SubscriptionRows';

interface AccountSectionsProps {
    account: Account;
}

export function AccountSections({ account }: AccountSectionsProps): ReactElement {
    const { t } = useTranslation('account');
    const navigation = useNavigation();

    return (
        <>
            <PlanCard subscription={account.subscription} />
            <DeliveryRows forwardingAddress={account.forwardingAddress} />
            <RowGroup label={t('account.sections.library')}>
                <Row
                    title={t('account.highlights')}
                    tile={Highlighter}
                    onPress={() => navigation.navigate('Highlights')}
                />
                <Row
                    title={t('account.importExport')}
                    tile={ArrowDownUp}
                    onPress={() => navigation.navigate('ImportExport')}
                />
            </RowGroup>
            <RowGroup label={t('account.sections.general')}>
                <AppearanceRow />
                <Row
                    title={t('timeZone.title')}
                    subtitle={getTimeZoneCity(account.timezone)}
                    tile={Globe}
                    onPress={() => navigation.navigate('TimeZone')}
                />
            </RowGroup>
            <SubscriptionRows store={account.subscription.store} />
        </>
    );
}
