import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { FC } from 'react';

import { FeedScreen } from '@/features/feed/screens/FeedScreen';
import { LibraryScreen } from '@/features/library/screens/LibraryScreen';
import { useRemainingCardCount } from '@/features/review/hooks/useRemainingCardCount';
import { ReviewHomeScreen } from '@/features/review/screens/ReviewHomeScreen';
import { SearchScreen } from '@/features/search/screens/SearchScreen';
import { MoreScreen } from '@/features/settings/screens/MoreScreen';

import { HomeTabBar } from './HomeTabBar';

export type HomeTabParamList = Record<'Library' | 'Review' | 'Feed' | 'Search' | 'More', undefined>;

const Tabs = createBottomTabNavigator<HomeTabParamList>();

export const HomeTabs: FC = () => {
    const remainingCardCount = useRemainingCardCount();
    return (
        <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <HomeTabBar {...props} />}
        >
            <Tabs.Screen name="Library" component={LibraryScreen} />
            <Tabs.Screen
                name="Review"
                component={ReviewHomeScreen}
                options={{ tabBarBadge: remainingCardCount }}
            />
            <Tabs.Screen name="Feed" component={FeedScreen} />
            <Tabs.Screen name="Search" component={SearchScreen} />
            <Tabs.Screen name="More" component={MoreScreen} />
        </Tabs.Navigator>
    );
};
