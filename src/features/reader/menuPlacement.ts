import type { MenuTarget } from '@reader/protocol/pageMessages';

export const MENU_HEIGHT = 56;
const MAX_MENU_WIDTH = 360;
const MIN_EDGE_GAP = 5;
const ARROW_INSET = 24;
const GAP_ABOVE = 16;
// Android draws its selection handles below the text.
const GAP_BELOW = 32;

export interface MenuPlacement {
    top: number;
    left: number;
    width: number;
    /** From the left edge of the menu. */
    arrowX: number;
    side: 'above' | 'below' | 'over';
}

/** Places the menu above `bounds`, else below, else over their middle, and always inside `area`. */
export function getMenuPlacement(
    bounds: MenuTarget['bounds'],
    area: { width: number; top: number; bottom: number },
): MenuPlacement {
    const width = Math.min(MAX_MENU_WIDTH, area.width - 2 * MIN_EDGE_GAP);
    const edgeGap = Math.min(15, (area.width - width) / 2);
    const left = clampNumber(bounds.centerX - width / 2, edgeGap, area.width - width - edgeGap);
    const arrowX = clampNumber(bounds.centerX - left, ARROW_INSET, width - ARROW_INSET);

    const topAbove = bounds.top - GAP_ABOVE - MENU_HEIGHT;
    const topBelow = Math.max(area.top, bounds.bottom + GAP_BELOW);
    const maxTop = area.bottom - MENU_HEIGHT;
    const horizontal = { left, width, arrowX };
    if (topAbove >= area.top)
        return { ...horizontal, top: Math.min(topAbove, maxTop), side: 'above' };
    if (topBelow <= maxTop) return { ...horizontal, top: topBelow, side: 'below' };
    return { ...horizontal, top: (area.top + maxTop) / 2, side: 'over' };
}

function clampNumber(value: number, min: number, max: number): number {
    return Math.min(max, Math.max(min, value));
}
