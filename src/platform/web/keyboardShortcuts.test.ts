/** @jest-environment jsdom */
import { keyboardShortcuts } from './keyboardShortcuts';

const listener = jest.fn();
let removeListener: () => void;

function pressKey(options: KeyboardEventInit = {}) {
    window.dispatchEvent(new KeyboardEvent('keydown', { key: '1', ...options }));
}

beforeEach(() => {
    listener.mockClear();
    document.body.innerHTML = '';
    removeListener = keyboardShortcuts.addKeyListener('1', listener);
});

afterEach(() => removeListener());

it('reports a press of its key', () => {
    pressKey();
    expect(listener).toHaveBeenCalledTimes(1);
});

it.each([{ key: '2' }, { metaKey: true }, { repeat: true }])('ignores %o', (options) => {
    pressKey(options);
    expect(listener).not.toHaveBeenCalled();
});

it('ignores typing in a text field', () => {
    document.body.appendChild(document.createElement('textarea')).focus();
    pressKey();
    expect(listener).not.toHaveBeenCalled();
});

it('ignores keys while a sheet is open', () => {
    document.body.innerHTML = '<div role="dialog"></div>';
    pressKey();
    expect(listener).not.toHaveBeenCalled();
});
