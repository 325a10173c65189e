import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether a small screen or large text leaves less than MIN_REGULAR_WIDTH, in scaled points. */
export function useIsNarrowLayout(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_REGULAR_WIDTH;
}
