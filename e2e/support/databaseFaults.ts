import type { Page } from '@playwright/test';

/** Makes each later SQLite statement that contains `sqlFragment` fail, for an error state. */
export function failStatements(page: Page, sqlFragment: string) {
    return interceptStatements(page, sqlFragment, 'fail');
}

/** Stalls the database at the next statement that contains `sqlFragment`, for a loading state. */
export function stallStatements(page: Page, sqlFragment: string) {
    return interceptStatements(page, sqlFragment, 'stall');
}

/** In a browser, SQLite runs in a worker, which receives each statement as a message. */
async function interceptStatements(page: Page, sqlFragment: string, fault: 'fail' | 'stall') {
    const options = { sqlFragment, fault };
    const installInterceptor = (settings: typeof options) => {
        const postMessage = Worker.prototype.postMessage;
        Worker.prototype.postMessage = function (
            this: Worker,
            ...values: [{ data?: { source?: string } }]
        ) {
            const data = values[0]?.data;
            if (data?.source?.includes(settings.sqlFragment)) {
                if (settings.fault === 'stall') return;
                data.source = 'INVALID STATEMENT';
            }
            postMessage.apply(this, values);
        };
    };
    await page.addInitScript(installInterceptor, options);
    await page.evaluate(installInterceptor, options);
}
