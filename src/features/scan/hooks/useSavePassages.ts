import type { UseMutationResult } from '@tanstack/react-query';

import { useLocalMutation } from '@/hooks/useLocalMutation';

import { type BookChoice, getMaxSortOrder } from '../bookRepository';

interface ScannedPassages {
    book: BookChoice;
    passages: string[];
}

/** Appends one highlight for each passage to `book`, and returns the book with its id. */
export function useSavePassages(): UseMutationResult<BookChoice, Error, ScannedPassages> {
    return useLocalMutation(async (writer, { book, passages }: ScannedPassages) => {
        const { title, author } = book;
        const itemId =
            book.id ?? (await writer.createRecord('item', { type: 'book', title, author }));
        const maxSortOrder = await getMaxSortOrder(writer.executor, itemId);
        for (const [index, text] of passages.entries()) {
            const sortOrder = maxSortOrder + index + 1;
            await writer.createRecord('highlight', { itemId, text, sortOrder, origin: 'scan' });
        }
        return { ...book, id: itemId };
    });
}
