import {
    createBottomTabNavigator,
    type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Inbox from 'lucide-react-native/icons/inbox';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/screen/TabBar';
import { AccountScreen } from '@/features/account/screens/AccountScreen';
import { InboxScreen } from '@/features/inbox/screens/InboxScreen';
import { IssueScreen } from '@/features/issues/screens/IssueScreen';
import { SourcesScreen } from '@/features/sources/screens/SourcesScreen';
import type { TabParamList } from '@/navigation/routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
    const { t } = useTranslation();

    return (
        <Tab.Navigator
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false }}
        >
            <Tab.Screen
                name="Inbox"
                component={InboxScreen}
                options={createTabOptions(t('tabs.inbox'), Inbox)}
            />
            <Tab.Screen
                name="Sources"
                component={SourcesScreen}
                options={createTabOptions(t('tabs.sources'), Rss)}
            />
            <Tab.Screen
                name="Issue"
                component={IssueScreen}
                options={createTabOptions(t('tabs.issue'), BookOpen)}
            />
            <Tab.Screen
                name="Account"
                component={AccountScreen}
                options={createTabOptions(t('tabs.account'), CircleUser)}
            />
        </Tab.Navigator>
    );
}

function createTabOptions(title: string, Glyph: LucideIcon): BottomTabNavigationOptions {
    return {
        title,
        tabBarIcon: ({ focused, color, size }) => (
            <Glyph color={color} size={size} strokeWidth={focused ? 2.2 : 1.8} />
        ),
    };
}
