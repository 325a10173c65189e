import { useLocalQuery } from '@/hooks/useLocalQuery';

import { type BookChoice, listBooks } from '../bookRepository';

/** Returns the books whose title or author contains `query`, ignoring case. */
export function useMatchingBooks(query: string): BookChoice[] {
    const { data: books = [] } = useLocalQuery({
        queryKey: ['scan', 'books'],
        tables: ['items'],
        queryFn: listBooks,
    });
    return books.filter(({ title, author }) =>
        `${title} ${author}`.toLowerCase().includes(query.toLowerCase()),
    );
}
