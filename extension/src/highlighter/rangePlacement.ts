import { getMenuPlacement, type MenuPlacement } from '@/features/reader/menuPlacement';

export function getRangePlacement(range: Range): MenuPlacement {
    const { top, bottom, left, width } = range.getBoundingClientRect();
    const area = { width: window.innerWidth, top: 0, bottom: window.innerHeight };
    return getMenuPlacement({ top, bottom, centerX: left + width / 2 }, area);
}
