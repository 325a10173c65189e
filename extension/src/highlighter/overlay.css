/* An important declaration in a shadow root wins over every rule of the page. */
:host {
    all: initial !important;
    display: contents !important;
}

:host::before,
:host::after {
    content: none !important;
}

* {
    box-sizing: border-box;
}

/* Sizes are in px, since rem would follow the page's root font size. */
[popover] {
    inset: auto;
    margin: 0;
    padding: 0;
    overflow: visible;
    border: 0;
    border-radius: 16px;
    background: var(--featuredSurface);
    color: var(--onFeatured);
    box-shadow: 0 8px 24px color-mix(in srgb, var(--scrim) 55%, transparent);
    direction: ltr;
    font:
        600 13px/18px 'Margent Inter',
        system-ui,
        sans-serif;
    animation: fade-in 120ms ease-out;
}

button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 6px;
    min-height: 44px;
    padding: 0 8px;
    border: 0;
    border-radius: 12px;
    background: none;
    color: inherit;
    font: inherit;
    white-space: nowrap;
    cursor: pointer;
}

button:active {
    scale: 0.97;
}

button:focus-visible {
    outline: 2px solid currentColor;
    outline-offset: -4px;
}

.menu {
    display: flex;
    align-items: center;
    padding: 0 6px;
    user-select: none;
}

.menu:not([data-side='over'])::before {
    content: '';
    position: absolute;
    left: calc(var(--arrowX) - 6px);
    z-index: -1;
    width: 12px;
    height: 12px;
    border-radius: 2px;
    background: inherit;
    rotate: 45deg;
}

.menu[data-side='above']::before {
    bottom: -5px;
}

.menu[data-side='below']::before {
    top: -5px;
}

.menu button {
    flex: 1 0 auto;
}

.menu button:hover,
.toast button:hover {
    background: var(--featuredTrack);
}

.menu .swatch {
    flex: 0 1 44px;
    padding: 0;
}

/* Six 44-point targets leave no room for labels. Screen readers still announce them. */
@media (width < 370px) {
    .menu button {
        gap: 0;
        font-size: 0;
    }
}

.swatch::before {
    content: '';
    width: 26px;
    height: 26px;
    border-radius: 50%;
    background: var(--swatch);
    forced-color-adjust: none;
}

.swatch[aria-pressed='true']::before {
    outline: 2px solid var(--onFeatured);
    outline-offset: 2px;
}

.menu .has-note {
    color: var(--brand);
}

.divider {
    height: 28px;
    margin: 0 2px;
    border-left: 1px solid var(--featuredTrack);
}

.note-editor {
    display: grid;
    gap: 12px;
    padding: 16px;
    border: 1px solid var(--outlineVariant);
    border-radius: 20px;
    background: var(--surface);
    color: var(--onSurface);
}

blockquote {
    display: -webkit-box;
    margin: 0;
    padding-left: 13px;
    overflow: hidden;
    border-left: 3px solid var(--swatch);
    color: var(--onSurfaceVariant);
    font:
        400 15px/22px 'Margent Literata',
        Georgia,
        serif;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
}

textarea {
    height: 96px;
    padding: 12px 14px;
    border: 1px solid var(--outline);
    border-radius: 16px;
    background: none;
    color: inherit;
    font:
        400 16px/22px 'Margent Literata',
        Georgia,
        serif;
    resize: none;
}

textarea::placeholder {
    color: var(--onSurfaceMuted);
}

textarea:focus {
    outline: 2px solid var(--primary);
    outline-offset: -1px;
}

footer {
    display: flex;
    justify-content: end;
    gap: 8px;
}

footer button {
    padding: 0 16px;
}

.filled {
    background: var(--primary);
    color: var(--onPrimary);
}

.toast {
    inset: auto 0 24px;
    display: flex;
    align-items: center;
    gap: 10px;
    max-width: min(440px, 100vw - 32px);
    min-height: 52px;
    margin: 0 auto;
    padding: 4px 16px;
}

.toast span {
    padding: 8px 0;
}

.toast :is(svg, button) {
    flex: none;
    color: var(--brand);
}

@keyframes fade-in {
    from {
        opacity: 0;
    }
}
