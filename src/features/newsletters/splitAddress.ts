/** Splits `address` before its "@", so that a long address fills two lines without breaking a word. */
export function splitAddress(address: string): { localPart: string; domainPart: string } {
    const [localPart = ''] = address.split('@');
    return { localPart, domainPart: address.slice(localPart.length) };
}
