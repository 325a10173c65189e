.button,
.icon-button,
.chip {
    display: inline-flex;
    flex: none;
    align-items: center;
    justify-content: center;
    gap: 8px;
    font-size: 0.8125rem;
    font-weight: 600;
    transition: scale 100ms;
}

:is(button, select, [type='radio'], [role='switch']):enabled {
    cursor: pointer;
}

button:enabled:active {
    scale: 0.97;
}

:disabled:not([aria-busy='true']) {
    opacity: 0.45;
}

.button {
    min-height: 44px;
    padding: 0 14px;
    border-radius: 12px;
}

.button:not(:disabled):hover {
    opacity: 0.88;
}

.button.filled {
    min-height: 52px;
    border-radius: 16px;
    background: var(--primary);
    color: var(--onPrimary);
    font-size: 0.9375rem;
}

.button.tonal {
    background: var(--surfaceVariant);
}

.button.text {
    margin: -10px 0;
    padding: 0;
    color: var(--accent);
}

.icon-button {
    width: 44px;
    height: 44px;
    border-radius: 50%;
    color: var(--onSurfaceVariant);
}

.icon-button:hover {
    background: var(--surfaceVariant);
}

.spinner {
    animation: spin 900ms linear infinite;
}

.text-field {
    position: relative;
    display: grid;
    align-items: center;
}

.text-field svg {
    position: absolute;
    left: 16px;
    color: var(--onSurfaceMuted);
    pointer-events: none;
}

.text-field input {
    min-height: 52px;
    padding: 0 16px 0 44px;
    border: 1px solid var(--outline);
    border-radius: 16px;
    outline-offset: -2px;
    background: var(--surface);
}

.text-field input::placeholder {
    color: var(--onSurfaceMuted);
}

.text-field input:focus {
    outline: 2px solid var(--primary);
}

.text-field input[aria-invalid='true'] {
    outline: 2px solid var(--error);
}

select {
    min-height: 44px;
    border-radius: 12px;
    background: var(--surface);
    color: var(--onSurfaceVariant);
    text-align: end;
}

.segments {
    display: flex;
    padding: 3px;
    border-radius: 22px;
    background: var(--surfaceVariant);
}

.segments label {
    position: relative;
    display: grid;
    flex: auto;
    place-items: center;
    min-height: 38px;
    padding: 0 6px;
    border-radius: 19px;
    color: var(--onSurfaceMuted);
    font-size: 0.8125rem;
    font-weight: 600;
    line-height: 1.2;
    text-align: center;
    transition: background 180ms ease-out;
}

.segments label:has(:checked) {
    background: var(--surfaceRaised);
    color: var(--onSurface);
    box-shadow: 0 1px 3px var(--shadow);
}

.segments input {
    position: absolute;
    width: 100%;
    height: calc(100% + 6px);
    border-radius: inherit;
    outline-offset: -2px;
    appearance: none;
}

[role='switch'] {
    flex: none;
    width: 50px;
    height: 30px;
    padding: 3px;
    border-radius: 15px;
    background: var(--outline);
    appearance: none;
    transition: background 180ms ease-out;
}

[role='switch']::before {
    content: '';
    display: block;
    width: 24px;
    height: 24px;
    border-radius: 50%;
    background: var(--onPrimary);
    transition: translate 180ms ease-out;
}

[role='switch']:checked {
    background: var(--primary);
}

[role='switch']:checked::before {
    translate: 20px;
}

.chips {
    display: flex;
    gap: 8px;
    margin: -6px -16px;
    padding: 6px 16px;
    overflow-x: auto;
    scrollbar-width: none;
}

.chips:empty {
    display: none;
}

.chip {
    position: relative;
    gap: 4px;
    min-height: 32px;
    padding: 0 12px 0 9px;
    border-radius: 999px;
    background: var(--surfaceVariant);
    color: var(--onSurfaceVariant);
}

/* Extends the target to 44 points. */
.chip::after {
    content: '';
    position: absolute;
    inset: -6px 0;
}

.chip.applied {
    background: var(--accentContainer);
    color: var(--accent);
}

@keyframes spin {
    to {
        rotate: 1turn;
    }
}
