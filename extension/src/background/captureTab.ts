import { browser } from 'wxt/browser';

import type { Capture } from '../queue/changes';

/** Returns `fields` with the content of the tab `tabId`. */
export async function captureTab(tabId: number, fields: Capture): Promise<Capture> {
    try {
        const [injection] = await browser.scripting.executeScript({
            target: { tabId },
            files: ['/capture.js'],
        });
        return { ...(injection?.result as Partial<Capture> | undefined), ...fields };
    } catch {
        // Browsers allow no script in their PDF viewer or store. The server then fetches the URL.
        return fields;
    }
}
