import fc from 'fast-check';

import { getMenuPlacement, MENU_HEIGHT } from './menuPlacement';

const AREA = { width: 390, top: 60, bottom: 780 };

it.each([
    ['above a selection in the middle', 400, 460, 'above'],
    ['below a selection near the top', 80, 140, 'below'],
    ['over a selection that fills the screen', -200, 900, 'over'],
])('places the menu %s', (_, top, bottom, expected) => {
    expect(getMenuPlacement({ top, bottom, centerX: 100 }, AREA).side).toBe(expected);
});

it('keeps the menu inside the area for any selection and screen width', () => {
    const coordinate = fc.integer({ min: -1000, max: 2000 });
    const screenWidth = fc.integer({ min: 320, max: 680 });
    fc.assert(
        fc.property(
            coordinate,
            fc.nat(2000),
            coordinate,
            screenWidth,
            (top, height, centerX, width) => {
                const menu = getMenuPlacement(
                    { top, bottom: top + height, centerX },
                    { ...AREA, width },
                );
                expect(menu.top).toBeGreaterThanOrEqual(AREA.top);
                expect(menu.top + MENU_HEIGHT).toBeLessThanOrEqual(AREA.bottom);
                expect(menu.left).toBeGreaterThanOrEqual(0);
                expect(menu.left + menu.width).toBeLessThanOrEqual(width);
            },
        ),
    );
});
