export interface KeyboardShortcuts {
    isAvailable: boolean;
    /**
     * Calls `listener` for each unmodified press of `key` outside a text field or sheet.
     * Returns a function that removes it.
     */
    addKeyListener(key: string, listener: () => void): () => void;
}
