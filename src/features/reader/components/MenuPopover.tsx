import { type FC, type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components/Box';
import { BOTTOM_BAR_HEIGHT, SHADOWS } from '@/theme/theme';
import type { MenuTarget } from '@reader/protocol/pageMessages';

import { getMenuPlacement, MENU_HEIGHT } from '../menuPlacement';
import { TOP_BAR_HEIGHT } from '../readerLayout';

const ARROW_SIZE = 10;

/** A dark bubble that points at `bounds` on the page. It shows nothing while `bounds` is null. */
export const MenuPopover: FC<PropsWithChildren<{ bounds: MenuTarget['bounds'] | null }>> = ({
    bounds,
    children,
}) => {
    const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
    const bottom = pageSize.height - useSafeAreaInsets().bottom - BOTTOM_BAR_HEIGHT;
    const placement =
        bounds && getMenuPlacement(bounds, { width: pageSize.width, top: TOP_BAR_HEIGHT, bottom });

    return (
        <View
            style={[StyleSheet.absoluteFill, styles.overlay]}
            onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}
        >
            {placement && (
                <Box
                    position="absolute"
                    top={placement.top}
                    left={placement.left}
                    width={placement.width}
                    height={MENU_HEIGHT}
                    borderRadius="control"
                    backgroundColor="featuredSurface"
                    style={SHADOWS.level3}
                >
                    {placement.side !== 'over' && (
                        <Box
                            position="absolute"
                            top={(placement.side === 'above' ? MENU_HEIGHT : 0) - ARROW_SIZE / 2}
                            left={placement.arrowX - ARROW_SIZE / 2}
                            width={ARROW_SIZE}
                            height={ARROW_SIZE}
                            backgroundColor="featuredSurface"
                            style={styles.arrow}
                        />
                    )}
                    {children}
                </Box>
            )}
        </View>
    );
};

// react-native-web supports 'box-none' only in a style sheet.
const styles = StyleSheet.create({
    overlay: { pointerEvents: 'box-none' },
    arrow: { transform: [{ rotate: '45deg' }] },
});
