import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { DeleteAccountScreen } from '@/features/account/screens/DeleteAccountScreen';
import { TimeZoneScreen } from '@/features/account/screens/TimeZoneScreen';
import { PaywallScreen } from '@/features/billing/screens/PaywallScreen';
import { ConnectionsScreen } from '@/features/connections/screens/ConnectionsScreen';
import { DevicesScreen } from '@/features/devices/screens/DevicesScreen';
import { LinkCatalogScreen } from '@/features/devices/screens/LinkCatalogScreen';
import { LinkMailInScreen } from '@/features/devices/screens/LinkMailInScreen';
import { LinkTabletScreen } from '@/features/devices/screens/LinkTabletScreen';
import { HighlightsScreen } from '@/features/highlights/screens/HighlightsScreen';
import { SearchScreen } from '@/features/inbox/screens/SearchScreen';
import { SourceItemsScreen } from '@/features/inbox/screens/SourceItemsScreen';
import { IssueHistoryScreen } from '@/features/issues/screens/IssueHistoryScreen';
import { IssuePreviewScreen } from '@/features/issues/screens/IssuePreviewScreen';
import { ImportExportScreen } from '@/features/library/screens/ImportExportScreen';
import { ImportProgressScreen } from '@/features/library/screens/ImportProgressScreen';
import { IssueReaderScreen } from '@/features/reader/screens/IssueReaderScreen';
import { ReaderScreen } from '@/features/reader/screens/ReaderScreen';
import { ScheduleScreen } from '@/features/schedule/screens/ScheduleScreen';
import { MainTabs } from '@/navigation/MainTabs';
import { RootStack, Stack } from '@/navigation/RootStack';
import { SignedInLayout } from '@/navigation/SignedInLayout';

const paywallOptions: StackNavigationOptions = {
    presentation: 'modal',
    animation: 'slide_from_bottom',
};

export function SignedInStack(): ReactElement {
    return (
        <SignedInLayout>
            <RootStack>
                <Stack.Screen name="Tabs" component={MainTabs} />
                <Stack.Screen name="Search" component={SearchScreen} />
                <Stack.Screen name="SourceItems" component={SourceItemsScreen} />
                <Stack.Screen name="ImportExport" component={ImportExportScreen} />
                <Stack.Screen name="ImportProgress" component={ImportProgressScreen} />
                <Stack.Screen name="Reader" component={ReaderScreen} />
                <Stack.Screen name="IssueReader" component={IssueReaderScreen} />
                <Stack.Screen name="Highlights" component={HighlightsScreen} />
                <Stack.Screen name="IssuePreview" component={IssuePreviewScreen} />
                <Stack.Screen name="IssueHistory" component={IssueHistoryScreen} />
                <Stack.Screen name="Schedule" component={ScheduleScreen} />
                <Stack.Screen name="Devices" component={DevicesScreen} />
                <Stack.Screen name="LinkMailIn" component={LinkMailInScreen} />
                <Stack.Screen name="LinkTablet" component={LinkTabletScreen} />
                <Stack.Screen name="LinkCatalog" component={LinkCatalogScreen} />
                <Stack.Screen name="Connections" component={ConnectionsScreen} />
                <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
                <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
                <Stack.Screen name="Paywall" component={PaywallScreen} options={paywallOptions} />
            </RootStack>
        </SignedInLayout>
    );
}
