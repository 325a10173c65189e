import { createContext } from 'react';

/** The state of the enclosing ModalSheet, or null outside one. */
export const SheetContext = createContext<'opening' | 'open' | null>(null);
