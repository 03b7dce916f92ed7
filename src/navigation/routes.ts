import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Device } from '@/api/generated/schema';

export type TabParamList = {
    Inbox: undefined;
    Sources: undefined;
    Issue: undefined;
    Account: undefined;
};

export type RootStackParamList = {
    Welcome: undefined;
    /** Has params when a provider sign-in needs its address confirmed by a code. */
    EmailSignIn: { email: string | null; linkToken: string } | undefined;
    CodeEntry: { email: string; linkToken?: string };
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    Search: undefined;
    SourceItems: { sourceId: string; title: string };
    ImportExport: undefined;
    ImportProgress: { importId: string };
    Reader: { itemId: string; highlightId?: string };
    IssueReader: { issueId: string };
    Highlights: undefined;
    IssuePreview: undefined;
    IssueHistory: undefined;
    Schedule: undefined;
    Devices: undefined;
    /** Pushed once for each step. The first has no params. */
    LinkMailIn: { stepName: 'approval' | 'confirmation'; device: Device } | undefined;
    LinkTablet: undefined;
    LinkCatalog: undefined;
    Connections: undefined;
    TimeZone: undefined;
    DeleteAccount: undefined;
    Paywall: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
    RootStackParamList,
    Name
>;
