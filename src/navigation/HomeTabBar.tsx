import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Quote from 'lucide-react-native/icons/quote';
import Search from 'lucide-react-native/icons/search';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/components/BottomBar';
import { BottomBarButton } from '@/components/BottomBarButton';

const TAB_ICONS = { Library: LibraryBig, Review: Layers, Feed: Quote, Search, More: Ellipsis };

export const HomeTabBar: FC<BottomTabBarProps> = ({ state, descriptors, navigation }) => {
    const { t } = useTranslation();
    return (
        <BottomBar role="tablist">
            {state.routes.map((route, index) => {
                const name = route.name as keyof typeof TAB_ICONS;
                const label = t(`common.tabs.${name}`);
                const count = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
                const handlePress = (): void => {
                    navigation.emit({
                        type: 'tabPress',
                        target: route.key,
                        canPreventDefault: true,
                    });
                    navigation.navigate(name);
                };
                return (
                    <BottomBarButton
                        key={route.key}
                        role="tab"
                        icon={TAB_ICONS[name]}
                        label={label}
                        accessibilityLabel={
                            count > 0 ? t('common.tabWithDueCount', { label, count }) : label
                        }
                        badgeCount={count}
                        isSelected={index === state.index}
                        onPress={handlePress}
                    />
                );
            })}
        </BottomBar>
    );
};
