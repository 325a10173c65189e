.reader-header-compact {
    margin-bottom: 16px;
    padding: 0 0 12px;

    & h1 {
        margin: 8px 0 2px;
        font-size: 1.12em;
    }

    & .reader-overline,
    &:has(.reader-chapter-selector) .reader-byline {
        display: none;
    }
}

.reader-chapter-selector {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: 44px;
    margin: -12px 0;
    padding: 12px 0;
    text-align: start;
}

.reader-chapter-selector::after {
    content: '';
    flex: none;
    width: 14px;
    height: 14px;
    background: currentColor;
    mask: url('./icons/chevron-down.svg') center / contain;
}

.reader-transcript-row {
    display: flex;
    align-items: flex-start;
    gap: 12px;
    color: var(--onSurfaceVariant);
    font-size: 0.9em;
    line-height: 1.56;

    & p {
        flex: 1;
        min-width: 0;
        margin-bottom: 1.2em;
    }

    & p[data-speaker]::before {
        content: attr(data-speaker);
        display: block;
        color: var(--onSurface);
        font: 600 0.8em / 1.95 var(--sansFont);
    }
}

/* The transparent border makes the touch target 44 high. */
.reader-timestamp {
    flex: none;
    min-width: 48px;
    height: 44px;
    margin-top: -10px;
    padding: 0 6px;
    border-block: 10px solid transparent;
    border-radius: 12px / 22px;
    background: padding-box var(--surfaceVariant);
    font-size: 12px;
    font-variant-numeric: tabular-nums;
}

.reader-transcript-row[aria-current] {
    color: var(--onSurface);

    & .reader-timestamp {
        background-color: var(--accent);
        color: var(--onAccent);
        font-weight: 600;
    }
}
