/** Returns each value stored under `key` at any depth of the parsed JSON `root`, in order. */
export function findValues(root: unknown, key: string): unknown[] {
    if (typeof root !== 'object' || root === null) return [];
    return Object.entries(root).flatMap(([name, value]) =>
        name === key ? [value] : findValues(value, key),
    );
}
