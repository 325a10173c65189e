// Hebrew, Arabic, Syriac, Thaana and N'Ko, with their presentation forms.
const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

/** Whether the first letter of `text` belongs to a right-to-left script. */
export function isRightToLeft(text: string): boolean {
    return RIGHT_TO_LEFT_START.test(text);
}
