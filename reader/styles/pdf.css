.reader-pdf {
    overflow: auto hidden;
    touch-action: pan-x pan-y;
}

.reader-pages {
    padding-top: 12px;
}

.reader-page {
    --scale-round-x: 1px;
    --scale-round-y: 1px;
    position: relative;
    aspect-ratio: var(--pageAspectRatio);
    /* Percentages make the whole layout scale with the zoom. */
    margin: 0 2% 2.5%;
    background: var(--surface);
    outline: 1px solid var(--outlineVariant);
    contain: strict;

    & > :is(canvas, a) {
        position: absolute;
    }

    & > canvas {
        width: 100%;
        height: 100%;
        user-select: none;
    }
}

/* pdf.js sets the position and the kebab-case custom properties of each span. */
.reader-text-layer {
    position: absolute;
    inset: 0;
    line-height: 1;
    transform-origin: 0 0;
    mix-blend-mode: multiply;

    & > :is(span, br) {
        position: absolute;
        z-index: 1;
        color: transparent;
        font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height, 0px));
        white-space: pre;
        transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1))
            scale(calc(1 / var(--min-font-size)));
        transform-origin: 0 0;
    }

    &[data-main-rotation='90'] {
        transform: rotate(90deg) translateY(-100%);
    }

    &[data-main-rotation='180'] {
        transform: rotate(180deg) translate(-100%, -100%);
    }

    &[data-main-rotation='270'] {
        transform: rotate(270deg) translateX(-100%);
    }

    & mark[data-has-note] {
        box-shadow: -2px 0 var(--accent);
    }
}

[data-scheme='dark'] .reader-page > canvas {
    filter: invert(0.89) hue-rotate(180deg) sepia(0.15);
}

[data-scheme='dark'] .reader-text-layer {
    mix-blend-mode: screen;
}
