import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { InlineAction } from '@/components/InlineAction';
import { Screen } from '@/components/screen/Screen';
import { ScreenBody } from '@/components/screen/ScreenBody';
import { useScreenInsets } from '@/components/screen/screenInsets';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { Spinner } from '@/components/Spinner';
import { QueryFallback } from '@/components/states/QueryFallback';
import { showToast } from '@/components/toast/showToast';
import { accountQueryOptions } from '@/features/account/hooks/accountQueries';
import { LegalLinks } from '@/features/billing/components/LegalLinks';
import { PaywallHeader } from '@/features/billing/components/PaywallHeader';
import { PurchaseForm } from '@/features/billing/components/PurchaseForm';
import { usePurchaseMutation } from '@/features/billing/hooks/billingQueries';
import { useOnEntitled } from '@/features/billing/hooks/useOnEntitled';

export function PaywallScreen(): ReactElement {
    const { t } = useTranslation(['billing', 'common']);
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const { bottom } = useScreenInsets();
    // After a 402 response the cached account can still claim to be entitled.
    const accountQuery = useQuery({ ...accountQueryOptions, refetchOnMount: 'always' });
    const subscription = accountQuery.data?.subscription;
    const purchase = usePurchaseMutation();
    const hasPurchaseNotice =
        purchase.isError || (purchase.isSuccess && purchase.data !== 'entitled');

    useOnEntitled(subscription, () => {
        const isTrial = subscription?.status === 'trial';
        showToast({
            message: t(isTrial ? 'paywall.trialStarted' : 'paywall.subscribed'),
            tone: 'success',
        });
        navigation.goBack();
    });

    function restorePurchases(): void {
        if (!purchase.isPending) purchase.mutate({ type: 'restore' });
    }

    return (
        <Screen>
            <ScreenBody bottomInset={bottom}>
                <Box position="absolute" zIndex={1} marginLeft="l">
                    <IconButton
                        icon={X}
                        accessibilityLabel={t('common:actions.close')}
                        onPress={navigation.goBack}
                    />
                </Box>
                <ScrollBody>
                    <PaywallHeader hasNotice={hasPurchaseNotice || !isOnline} />
                    <Box>
                        {subscription ? (
                            <PurchaseForm subscription={subscription} purchase={purchase} />
                        ) : (
                            <QueryFallback query={accountQuery} />
                        )}
                        <LegalLinks>
                            {purchase.isPending && purchase.variables.type === 'restore' ? (
                                <Spinner />
                            ) : (
                                <InlineAction
                                    label={t('restore')}
                                    color="onSurfaceVariant"
                                    onPress={restorePurchases}
                                />
                            )}
                        </LegalLinks>
                    </Box>
                </ScrollBody>
            </ScreenBody>
        </Screen>
    );
}
