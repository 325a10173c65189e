export const PAGE_SIZE = 50;

/** The values of a LIMIT and OFFSET clause. */
export interface Page {
    limit: number;
    offset: number;
}
