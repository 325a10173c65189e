.reader-player-dock {
    position: sticky;
    top: 0;
    z-index: 1;
    margin-top: calc(-1 * var(--topInset));
    padding: var(--topInset) 20px 8px;
    background: var(--background);
    user-select: none;
}

.reader-player-dock + main {
    --marginWidth: 20px;
}

.reader-player,
.reader-embed {
    position: relative;
    display: grid;
    place-items: center;
    width: 100%;
    aspect-ratio: 16 / 9;
    border-radius: 16px;
    background: var(--featuredSurface);
    color: var(--onFeatured);
    font: 600 12px / 16px var(--sansFont);
    overflow: hidden;

    & > :is(img, iframe) {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
        border: 0;
    }

    & > img {
        object-fit: cover;
        filter: brightness(0.45);
    }

    & > img:not([src]),
    &:has(iframe) > :not(iframe) {
        visibility: hidden;
    }
}

.reader-player {
    max-height: 36vh;
}

.reader-player[data-kind='audio'] {
    height: 132px;
    padding-bottom: 24px;
}

.reader-embed {
    margin: 1.1em 0;
}

.reader-player-controls {
    position: relative;
    display: flex;
    align-items: center;
    gap: 24px;
}

.reader-play {
    display: grid;
    width: 56px;
    height: 56px;
    border-radius: 50%;
    background: var(--onFeatured);
}

.reader-play::before {
    content: '';
    height: 56px;
    background: var(--onBrand);
    mask: url('./icons/play.svg') center / 22px no-repeat;
}

[data-playing] .reader-play::before {
    mask-image: url('./icons/pause.svg');
}

.reader-skip {
    position: relative;
    width: 44px;
    height: 44px;
    font-size: 11px;
    font-weight: 600;
}

.reader-skip::before {
    content: '';
    position: absolute;
    inset: 0;
    background: currentColor;
    mask: url('./icons/skip.svg') center / 36px no-repeat;
}

.reader-skip:first-child::before {
    scale: -1 1;
}

.reader-player-status {
    position: absolute;
    inset: 0 0 auto;
    margin: 0;
    padding: 3px 12px;
    background: var(--featuredSurface);
    text-align: center;
}

.reader-player-status:empty {
    padding: 0;
}

.reader-timeline {
    position: absolute;
    inset: auto 14px 0;
    display: flex;
    align-items: center;
    gap: 10px;
    font-variant-numeric: tabular-nums;

    & > div {
        position: relative;
        display: flex;
        flex: 1;
        align-items: center;
        gap: 3px;
        height: 44px;
    }

    & span {
        height: 4px;
        border-radius: 2px;
        background: linear-gradient(var(--brand), var(--brand)) no-repeat
            color-mix(in srgb, var(--onFeatured) 35%, transparent);
    }

    & input {
        position: absolute;
        width: 100%;
        height: 100%;
        margin: 0;
        opacity: 0;
        cursor: pointer;
    }
}
