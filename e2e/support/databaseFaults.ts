import type { Page } from '@playwright/test';

interface StatementFault {
    sqlFragment: string;
    kind: 'fail' | 'stall';
}

interface WorkerMessage {
    type?: string;
    data: { nativeStatementId: number; source: string };
}

declare const window: { statementFaults?: StatementFault[] };

/** Makes each later SQLite statement that contains `sqlFragment` fail, for an error state. */
export function failStatements(page: Page, sqlFragment: string) {
    return addFault(page, { sqlFragment, kind: 'fail' });
}

/** Stalls the database at the next statement that contains `sqlFragment`, for a loading state. */
export function stallStatements(page: Page, sqlFragment: string) {
    return addFault(page, { sqlFragment, kind: 'stall' });
}

/** In a browser, SQLite runs in a worker. One message prepares a statement and others run it. */
export function installStatementInterceptor(page: Page) {
    return page.addInitScript(() => {
        const sqlById = new Map<number, string>();
        const postMessage = Worker.prototype.postMessage;
        Worker.prototype.postMessage = function (this: Worker, ...values: [WorkerMessage]) {
            const [message] = values;
            if (message?.type === 'prepare') {
                sqlById.set(message.data.nativeStatementId, message.data.source);
            } else if (message?.type === 'run') {
                const sql = sqlById.get(message.data.nativeStatementId);
                const faults = window.statementFaults ?? [];
                const fault = faults.find(({ sqlFragment }) => sql?.includes(sqlFragment));
                if (fault?.kind === 'stall') return;
                if (fault?.kind === 'fail') message.data.nativeStatementId = -1;
            }
            postMessage.apply(this, values);
        };
    });
}

/** The fault also applies after a reload, and takes precedence over earlier ones. */
async function addFault(page: Page, fault: StatementFault) {
    const storeFault = (newFault: StatementFault) => {
        window.statementFaults = [newFault, ...(window.statementFaults ?? [])];
    };
    await page.addInitScript(storeFault, fault);
    await page.evaluate(storeFault, fault);
}
