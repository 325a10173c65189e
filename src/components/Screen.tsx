import type { FC, PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from './Box';

/** The root of a screen. It clears the status bar; scrolling content adds `useBottomPadding`. */
export const Screen: FC<PropsWithChildren> = ({ children }) => {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <Box
            flex={1}
            backgroundColor="background"
            style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
            {children}
        </Box>
    );
};
