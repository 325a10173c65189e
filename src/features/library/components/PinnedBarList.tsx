import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
    type FC,
    type ReactNode,
    useEffect,
    useEffectEvent,
    useMemo,
    useRef,
    useState,
} from 'react';
import { Animated } from 'react-native';

import { Box } from '@/components/Box';
import type { ItemSummary } from '@/services/database/itemRepository';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList<ItemSummary>);

interface PinnedBarListProps extends FlashListProps<ItemSummary> {
    /** Scrolls away with the rows. */
    header: ReactNode;
    /** Follows `header`, then stays at the top. */
    bar: ReactNode;
    /** Fills the height below `bar` when there are no rows. */
    emptyView: ReactNode;
    /** When it changes, the list returns to its first row. */
    resetKey: unknown;
}

/**
 * A list with a pinned bar. FlashList's `stickyHeaderIndices` would mount a second copy of the
 * bar, with its own scroll position and its own screen reader stops.
 */
export const PinnedBarList: FC<PinnedBarListProps> = ({
    header,
    bar,
    emptyView,
    resetKey,
    ...listProps
}) => {
    const listRef = useRef<FlashListRef<ItemSummary>>(null);
    const [scrollOffset] = useState(() => new Animated.Value(0));
    const [listHeight, setListHeight] = useState(0);
    const [headerHeight, setHeaderHeight] = useState(0);
    const [barHeight, setBarHeight] = useState(0);
    useScrollToTop(listRef);

    const handleScroll = useMemo(
        () =>
            Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
                useNativeDriver: true,
            }),
        [scrollOffset],
    );
    const translateY = useMemo(
        () =>
            scrollOffset.interpolate({
                inputRange: [headerHeight - 1, headerHeight],
                outputRange: [1, 0],
                extrapolateRight: 'clamp',
            }),
        [headerHeight, scrollOffset],
    );

    const scrollToFirstRow = useEffectEvent(() => {
        const list = listRef.current;
        if (list && list.getAbsoluteLastScrollOffset() > headerHeight) {
            list.scrollToOffset({ offset: headerHeight, animated: false });
        }
    });
    useEffect(() => scrollToFirstRow(), [resetKey]);

    return (
        <Box
            flex={1}
            overflow="hidden"
            onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
        >
            <Animated.View
                onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
                style={{
                    position: 'absolute',
                    width: '100%',
                    zIndex: 1,
                    transform: [{ translateY }],
                }}
            >
                {bar}
            </Animated.View>
            <AnimatedFlashList
                {...listProps}
                ref={listRef}
                onScroll={handleScroll}
                // With the default, a row that is added at the top would stay out of view.
                maintainVisibleContentPosition={{ disabled: true }}
                progressViewOffset={headerHeight === 0 ? barHeight : 0}
                ListEmptyComponent={
                    <Box minHeight={Math.max(0, listHeight - headerHeight - barHeight)}>
                        {emptyView}
                    </Box>
                }
                ListHeaderComponent={
                    <Box style={{ paddingBottom: barHeight }}>
                        <Box
                            paddingHorizontal="xl"
                            gap="s"
                            onLayout={({ nativeEvent }) =>
                                setHeaderHeight(nativeEvent.layout.height)
                            }
                        >
                            {header}
                        </Box>
                    </Box>
                }
            />
        </Box>
    );
};
