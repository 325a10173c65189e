const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns an unsigned 32-bit FNV-1a hash of `text`, the same on every device. */
export function hashText(text: string): number {
    let hash = FNV_OFFSET_BASIS;
    for (let index = 0; index < text.length; index++) {
        hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
    }
    // Folding in the high half makes the low bits usable with a small modulus.
    return (hash ^ (hash >>> 16)) >>> 0;
}
