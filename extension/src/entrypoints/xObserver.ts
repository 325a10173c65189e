/** Runs in the page's main world on X, to read the responses that X loads. It sends no request. */
import { defineUnlistedScript } from 'wxt/utils/define-unlisted-script';

import { findResponseEventName } from '../x/responseEvents';

export default defineUnlistedScript({ globalName: false, main: observeResponses });

function observeResponses(): void {
    const originalFetch = window.fetch;
    window.fetch = async (...parameters) => {
        const response = await originalFetch(...parameters);
        reportResponse(response.url, () => response.clone().text());
        return response;
    };

    const originalSend = XMLHttpRequest.prototype.send;
    XMLHttpRequest.prototype.send = function (body) {
        this.addEventListener('load', () =>
            reportResponse(this.responseURL, async () => this.responseText),
        );
        originalSend.call(this, body);
    };
}

function reportResponse(url: string, readBody: () => Promise<string>): void {
    const eventName = findResponseEventName(url);
    if (!eventName) return;
    readBody().then(
        (detail) => document.dispatchEvent(new CustomEvent(eventName, { detail })),
        (error: unknown) => console.warn(`Margent could not read the response from ${url}`, error),
    );
}
