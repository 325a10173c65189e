.panel {
    display: grid;
    overflow: hidden;
    border: 1px solid var(--outlineVariant);
    border-radius: 20px;
    background: var(--surface);
}

/* A divider that starts after the icon tile. */
.panel > * + * {
    background: linear-gradient(var(--outlineVariant) 0 0) 58px 0 / 100% 1px no-repeat;
}

.panel > a {
    outline-offset: -4px;
}

.panel > a:hover {
    background-color: var(--surfaceVariant);
}

.list-row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: end;
    gap: 0 12px;
    min-height: 52px;
    padding: 4px 14px;
}

.list-row-text {
    flex: 1 1 6rem;
    padding: 7px 0;
    font-weight: 500;
    line-height: 1.35;
}

.list-row-footer {
    display: grid;
    gap: 8px;
    padding: 0 14px 12px 58px;
}

.list-row-footer .button {
    justify-self: start;
}

.icon-tile,
.icon-circle {
    display: grid;
    place-items: center;
    width: 32px;
    aspect-ratio: 1;
    border-radius: 10px;
    background: var(--surfaceVariant);
}

.icon-circle {
    width: 88px;
    margin-bottom: 8px;
    border-radius: 50%;
    color: var(--onSurfaceVariant);
}

.featured-panel {
    padding: 18px 20px;
    border-radius: 24px;
    background: var(--featuredSurface);
    color: var(--onFeatured);
    box-shadow: 0 8px 20px var(--shadow);
}

.featured-panel .overline {
    margin-bottom: 4px;
    color: var(--brand);
}

.featured-panel :is(h1, h2) {
    display: -webkit-box;
    overflow: hidden;
    font: 600 1.25rem/1.3 var(--serif);
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
}

.featured-panel small {
    margin-top: 2px;
    color: var(--onFeaturedMuted);
}

.featured-panel .button {
    outline-color: var(--brand);
    background: var(--featuredTrack);
}

.account-panel {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
}

.account-panel h2 {
    font-size: clamp(1rem, 5vw, 1.25rem);
}

.saved-label:not(:empty) {
    display: flex;
    align-items: center;
    gap: 6px;
    margin-top: 8px;
    font-size: 0.8125rem;
    font-weight: 500;
}

.saved-label svg {
    color: var(--brand);
}

.banner {
    display: flex;
    gap: 12px;
    padding: 12px 14px;
    border-radius: 16px;
    background: var(--surfaceVariant);
    font-size: 0.8125rem;
}

.banner strong {
    font-weight: 600;
}

.banner p {
    color: var(--onSurfaceVariant);
}

.banner.error {
    background: var(--errorContainer);
}

.banner.error :is(svg, .button) {
    color: var(--error);
}

.banner-actions {
    display: flex;
    flex-wrap: wrap;
    gap: 20px;
    margin-top: 4px;
}

.status-view {
    display: grid;
    justify-items: center;
    gap: 8px;
    padding: 16px 8px 12px;
    text-align: center;
}

.status-view h1 {
    font-size: 1.625rem;
}

.status-view p {
    color: var(--onSurfaceVariant);
    text-wrap: balance;
}

.sample-quote {
    max-width: 290px;
    margin: 22px 0 26px;
    padding: 16px 20px;
    border: 1px solid var(--outlineVariant);
    border-radius: 20px;
    background: var(--surface);
    box-shadow:
        0 14px 0 -7px var(--surfaceVariant),
        0 12px 24px var(--shadow);
    font: 400 1rem/1.55 var(--serif);
    text-align: start;
    rotate: -2deg;
}

.sample-quote mark {
    background: var(--highlightYellow);
    color: inherit;
}

.sample-quote small {
    margin-top: 6px;
}

:is(.panel, .list-row-footer, .banner-actions):empty {
    display: none;
}
