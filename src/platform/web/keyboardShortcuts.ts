import type { KeyboardShortcuts } from '../keyboardShortcuts';

export const keyboardShortcuts: KeyboardShortcuts = {
    isAvailable: true,
    addKeyListener(key, listener) {
        const handleKeyDown = (event: KeyboardEvent): void => {
            if (event.key !== key || !isShortcut(event)) return;
            event.preventDefault();
            listener();
        };
        window.addEventListener('keydown', handleKeyDown);
        return () => window.removeEventListener('keydown', handleKeyDown);
    },
};

function isShortcut(event: KeyboardEvent): boolean {
    const isModified = event.altKey || event.ctrlKey || event.metaKey;
    const keyConsumer = document.querySelector('[role=dialog], input:focus, textarea:focus');
    return !isModified && !event.repeat && keyConsumer === null;
}
