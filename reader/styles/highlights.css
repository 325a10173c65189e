mark {
    color: inherit;
    cursor: pointer;
}

.reader-prose mark {
    color: var(--onSurface);
}

mark[data-color='yellow'] {
    background: var(--highlightYellow);
}

mark[data-color='blue'] {
    background: var(--highlightBlue);
}

mark[data-color='green'] {
    background: var(--highlightGreen);
}

mark[data-color='pink'] {
    background: var(--highlightPink);
}

/* Without `top`, the icon stays on the line where its highlight starts. */
.reader-prose mark[data-has-note]::before {
    content: '';
    position: absolute;
    left: calc(-1 * var(--marginWidth));
    width: var(--marginWidth);
    height: 1.67em;
    background: var(--accent);
    mask: url('./icons/note.svg') center / 14px no-repeat;
}

.reader-overlay {
    position: absolute;
    top: 0;
    left: 0;
    opacity: 0.18;
    pointer-events: none;
}

.reader-overlay > div {
    position: absolute;
    border-radius: 4px;
    background: var(--accent);
}

.reader-emphasis {
    animation: fade-out 0.8s 1.6s forwards;
}

@keyframes fade-out {
    to {
        opacity: 0;
    }
}
