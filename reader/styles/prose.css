.reader-prose {
    position: relative;

    & :is(p, ul, ol, dl, blockquote, pre, details) {
        margin: 0 0 0.9em;
    }

    & :is(h1, h2, h3, h4, h5, h6) {
        margin: 1.3em 0 0.4em;
        font-size: 1em;
        line-height: 1.3;
    }

    & h1 {
        font-size: 1.5em;
    }

    & h2 {
        font-size: 1.2em;
    }

    & h3 {
        font-size: 1.08em;
    }

    & :is(h1, h2, h3, h4, h5, h6, b, strong, th, dt) {
        font-weight: 600;
    }

    & a[href] {
        color: var(--accent);
        text-decoration-thickness: 1px;
        text-underline-offset: 0.18em;
        -webkit-touch-callout: none;
    }

    & :is(sup, sub) {
        font-size: 0.7em;
        line-height: 0;
    }

    /* The padding enlarges the touch target of a footnote reference without moving the text. */
    & sup a[href] {
        margin: 0 -12px;
        padding: 14px;
        text-decoration: none;
    }

    & :is(ul, ol) {
        padding-inline-start: 1.4em;
    }

    & li {
        margin-bottom: 0.3em;
    }

    & li::marker {
        color: var(--onSurfaceMuted);
    }

    & dd {
        margin-inline-start: 1em;
    }

    & blockquote {
        padding-inline-start: 0.9em;
        border-inline-start: 3px solid var(--chartMuted);
        font-style: italic;
    }

    & hr {
        width: 30%;
        margin: 1.8em auto;
        border: 0;
        border-top: 1px solid var(--chartMuted);
    }

    & > section + section {
        padding-top: 0.9em;
        border-top: 1px solid var(--outlineVariant);
    }

    & :is(img, video, audio) {
        max-width: 100%;
    }

    & img {
        height: auto;
        border-radius: 4px;
        vertical-align: middle;
    }

    & img:not([src]) {
        visibility: hidden;
    }

    & figure {
        margin: 1.2em 0;
        text-align: center;
    }

    & :is(figcaption, caption) {
        padding: 8px 0;
        color: var(--onSurfaceMuted);
        font: 0.74em / 1.45 var(--sansFont);
    }

    & :is(pre, code, kbd, samp) {
        border-radius: 4px;
        background: var(--surfaceVariant);
        font:
            0.8em / 1.55 ui-monospace,
            Menlo,
            monospace;
    }

    & :not(pre) > code {
        padding: 0.12em 0.3em;
    }

    & pre {
        padding: 12px 14px;
        border-radius: 12px;
        overflow-x: auto;
    }

    & pre code {
        font: inherit;
    }

    & math[display='block'] {
        overflow-x: auto;
    }
}

.reader-table {
    margin: 1.1em 0;
    border: 1px solid var(--outlineVariant);
    border-radius: 12px;
    overflow-x: auto;

    & table {
        min-width: 100%;
        border-collapse: collapse;
        font: 0.74em / 1.45 var(--sansFont);
    }

    & :is(th, td) {
        min-width: 6.5em;
        padding: 9px 14px;
        text-align: start;
        vertical-align: top;
    }

    & th {
        background: var(--surfaceVariant);
    }

    & tr + tr {
        border-top: 1px solid var(--outlineVariant);
    }

    & p:last-child {
        margin-bottom: 0;
    }
}
