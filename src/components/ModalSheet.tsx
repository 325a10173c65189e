import { type FC, useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';

import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { useAppTheme } from '@/theme/theme';

import { CLOSE_DURATION_MS, SheetSurface, type SheetSurfaceProps } from './SheetSurface';

/**
 * A bottom sheet above the whole app, mounted only while it is visible.
 *
 * Its children render in a portal, one render behind the caller. Keep the value of a text field
 * in a component inside the sheet; otherwise the caret jumps.
 */
export const ModalSheet: FC<SheetSurfaceProps> = (props) => {
    const { isOpen } = props;
    const { scheme } = useAppTheme();
    const [isMounted, setIsMounted] = useState(isOpen);
    if (isOpen && !isMounted) setIsMounted(true);

    useEffect(() => {
        if (isOpen || !isMounted) return undefined;
        const timer = setTimeout(() => setIsMounted(false), CLOSE_DURATION_MS);
        return () => clearTimeout(timer);
    }, [isOpen, isMounted]);

    if (!isMounted) return null;
    return (
        <Portal>
            <AppThemeProvider scheme={scheme}>
                <SheetSurface {...props} />
            </AppThemeProvider>
        </Portal>
    );
};
