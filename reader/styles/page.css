/* The app sets the camelCase custom properties; see PageAppearance. */
:root {
    --sansFont: Inter, system-ui, sans-serif;
    --bodyFont: Literata, Georgia, serif;
    background: var(--background);
    color: var(--onSurface);
    /* scrollTracker.ts anchors the scroll position in the same way in every engine. */
    overflow-anchor: none;
    scrollbar-width: thin;
    scrollbar-color: var(--chartMuted) transparent;
    -webkit-text-size-adjust: none;
    -webkit-tap-highlight-color: transparent;
}

:root[data-typeface='sans'] {
    --bodyFont: var(--sansFont);
}

* {
    box-sizing: border-box;
}

::selection {
    background: var(--selection);
}

body {
    margin: 0;
    padding: var(--topInset) 0 calc(var(--bottomInset) + 88px);
    font: var(--fontSize) / 1.67 var(--bodyFont);
    overflow-wrap: break-word;
}

main {
    position: relative;
    padding: 0 var(--marginWidth);
    overflow-x: clip;
}

button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font-family: var(--sansFont);
    cursor: pointer;
    user-select: none;
}

button:active {
    opacity: 0.7;
}

.reader-header {
    margin-bottom: 20px;
    padding: 12px 0 18px;
    border-bottom: 1px solid var(--outlineVariant);
    user-select: none;
}

.reader-header h1 {
    margin: 8px 0;
    font-size: min(1.75em, 38px);
    font-weight: 600;
    line-height: 1.25;
    letter-spacing: -0.0125em;
}

.reader-overline {
    margin: 0;
    color: var(--accent);
    font: 600 max(11px, 0.61em) / 1.45 var(--sansFont);
    letter-spacing: 1px;
    text-transform: uppercase;
}

.reader-byline,
.reader-chapter-selector {
    margin: 0;
    color: var(--onSurfaceMuted);
    font: max(13px, 0.72em) / 1.4 var(--sansFont);
}

/* The space lets any line of the last loaded chapter scroll to the top. */
.reader-book[data-has-more] {
    padding-bottom: 100vh;
}

.reader-book > .reader-prose {
    display: flow-root;
    margin-bottom: 48px;
    padding: 12px 0 48px;
    border-bottom: 1px solid var(--outlineVariant);
}
