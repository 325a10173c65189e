@import '@fontsource/inter/latin-400.css';
@import '@fontsource/inter/latin-500.css';
@import '@fontsource/inter/latin-600.css';
@import '@fontsource/literata/latin-400.css';
@import '@fontsource/literata/latin-600.css';

* {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
}

body {
    --serif: Literata, Georgia, serif;
    --sans: Inter, system-ui, sans-serif;
    --shadow: color-mix(in srgb, var(--scrim) 30%, transparent);
    background: var(--background);
    color: var(--onSurface);
    font: 400 0.9375rem/1.45 var(--sans);
    overflow-wrap: break-word;
    -webkit-font-smoothing: antialiased;
}

main,
form,
.group,
.connect-screen {
    display: grid;
    gap: var(--gap);
}

.group {
    gap: 8px;
}

.popup {
    --gap: 12px;
    width: 390px;
    padding: 10px 16px 16px;
}

.options {
    --gap: 20px;
    max-width: 640px;
    margin: 0 auto;
    padding: clamp(20px, 5vw, 48px) 20px;
}

.connect-screen {
    max-width: 400px;
    margin: 0 auto;
}

h1 {
    font: 600 2rem/1.25 var(--serif);
    letter-spacing: -0.0125em;
}

small,
kbd {
    display: block;
    color: var(--onSurfaceMuted);
    font: 400 0.8125rem/1.4 var(--sans);
}

a {
    color: inherit;
    text-decoration: none;
}

svg {
    flex: none;
}

button,
input,
select {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
}

:focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
}

.overline {
    color: var(--onSurfaceMuted);
    font: 600 0.6875rem/1.45 var(--sans);
    letter-spacing: 1px;
    text-transform: uppercase;
}

.group > .overline {
    padding-left: 4px;
}

.title-bar,
.wordmark {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 10px;
}

.wordmark {
    font: 600 1.25rem/1.3 var(--serif);
}

.wordmark img {
    border-radius: 7px;
    box-shadow: 0 0 0 1px var(--outlineVariant);
}

.error-text {
    display: flex;
    gap: 6px;
    color: var(--error);
    font-size: 0.8125rem;
    line-height: 1.3;
}

@media (prefers-reduced-motion: reduce) {
    *,
    ::before {
        animation: none !important;
        transition: none !important;
    }
}
