import { sendMessage } from './bridge';
import type { DocumentView } from './documentView';
import { getMaxScrollY } from './geometry';

const REPORT_INTERVAL_MS = 150;
const IDLE_TIMEOUT_MS = 200;
const MIN_DIRECTION_DISTANCE = 24;
const END_DISTANCE = 48;

export interface ScrollTracker {
    /** Runs `navigate`, which can scroll and replace sections, and then reports the location. */
    runNavigation(navigate: () => Promise<void>): Promise<void>;
}

/**
 * Reports the reading location, and keeps the same text at the reading line when fonts, images
 * or sections change the layout. WebKit has no scroll anchoring of its own.
 */
export function trackScrolling(view: DocumentView): ScrollTracker {
    let anchor = createAnchor();
    let hasMoved = false;
    let reportedScrollY = window.scrollY;
    let reportTimer: number | undefined;
    let idleTimer: number | undefined;

    function createAnchor(): { measureTop: () => number; top: number; scrollY: number } {
        const measureTop = view.createScrollAnchor();
        return { measureTop, top: measureTop(), scrollY: window.scrollY };
    }

    function correctLayoutShift(): void {
        const shift = anchor.measureTop() + window.scrollY - (anchor.top + anchor.scrollY);
        if (Math.abs(shift) < 1) return;
        window.scrollTo(0, anchor.scrollY + shift);
        anchor = { ...anchor, top: anchor.measureTop(), scrollY: window.scrollY };
        reportedScrollY = window.scrollY;
    }

    function reportLocation(): void {
        reportTimer = undefined;
        const distance = window.scrollY - reportedScrollY;
        reportedScrollY = window.scrollY;
        const direction = distance > 0 && window.scrollY > 0 ? 'down' : 'up';
        const isAtEnd =
            getMaxScrollY() - window.scrollY < END_DISTANCE && !view.hasMoreSections?.();
        const location = view.getLocation();
        sendMessage({
            type: 'location',
            location: isAtEnd ? { ...location, progress: 1 } : location,
            hasMoved,
            // Opening at a highlight on the last screen does not count as reading to the end.
            isAtEnd: isAtEnd && (hasMoved || getMaxScrollY() < END_DISTANCE),
            scrollDirection: Math.abs(distance) < MIN_DIRECTION_DISTANCE ? null : direction,
        });
    }

    function handleScroll(): void {
        correctLayoutShift();
        if (window.scrollY === anchor.scrollY) return;
        hasMoved = true;
        anchor = createAnchor();
        scheduleUpdates();
    }

    function scheduleUpdates(): void {
        view.updateSections?.(false);
        reportTimer ??= window.setTimeout(reportLocation, REPORT_INTERVAL_MS);
        window.clearTimeout(idleTimer);
        idleTimer = window.setTimeout(() => view.updateSections?.(true), IDLE_TIMEOUT_MS);
    }

    window.addEventListener('scroll', handleScroll, { passive: true });
    new ResizeObserver(() => {
        correctLayoutShift();
        scheduleUpdates();
    }).observe(document.body);
    reportLocation();

    return {
        async runNavigation(navigate) {
            await navigate();
            hasMoved = true;
            anchor = createAnchor();
            reportedScrollY = window.scrollY;
            scheduleUpdates();
        },
    };
}
