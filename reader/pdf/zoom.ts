import { sendMessage } from '../page/bridge';
import { getReadingLine } from '../page/geometry';
import { ZOOM_RANGE } from '../protocol/hostMessages';

interface Pinch {
    startDistance: number;
    centerX: number;
    centerY: number;
    zoom: number;
}

/** Lets a pinch resize `pages` inside `scroller`. Returns a function that sets the zoom. */
export function enableZoom(scroller: HTMLElement, pages: HTMLElement): (zoom: number) => void {
    let zoom = ZOOM_RANGE.min;
    let pinch: Pinch | null = null;

    function setZoom(nextZoom: number, centerX = 0, centerY = getReadingLine()): void {
        const ratio = nextZoom / zoom;
        const scrollLeft = (scroller.scrollLeft + centerX) * ratio - centerX;
        zoom = nextZoom;
        pages.style.width = `${zoom * 100}%`;
        scroller.scrollLeft = scrollLeft;
        // The scroll tracker's observer runs first and holds the reading line. This one holds `centerY`.
        const observer = new ResizeObserver(() => {
            observer.disconnect();
            window.scrollBy(0, (centerY - getReadingLine()) * (ratio - 1));
        });
        observer.observe(document.body);
        sendMessage({ type: 'zoom', zoom });
    }

    function handleTouchMove(event: TouchEvent): void {
        const [first, second] = event.touches;
        if (!first || !second) return;
        if (event.cancelable) event.preventDefault();
        const distance = Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
        if (!pinch) {
            const centerX = (first.clientX + second.clientX) / 2;
            const centerY = (first.clientY + second.clientY) / 2;
            const { left, top } = pages.getBoundingClientRect();
            pages.style.transformOrigin = `${centerX - left}px ${centerY - top}px`;
            pinch = { startDistance: distance, centerX, centerY, zoom };
        }
        const requestedZoom = (zoom * distance) / pinch.startDistance;
        pinch.zoom = Math.min(ZOOM_RANGE.max, Math.max(ZOOM_RANGE.min, requestedZoom));
        // A transform previews the zoom without a layout of every page.
        pages.style.transform = `scale(${pinch.zoom / zoom})`;
    }

    function handleTouchEnd(): void {
        if (!pinch) return;
        pages.style.transform = '';
        setZoom(pinch.zoom, pinch.centerX, pinch.centerY);
        pinch = null;
    }

    scroller.addEventListener('touchmove', handleTouchMove, { passive: false });
    scroller.addEventListener('touchend', handleTouchEnd);
    scroller.addEventListener('touchcancel', handleTouchEnd);
    return setZoom;
}
