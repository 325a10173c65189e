const LOCK_NAME = 'margent-instance';
// A reloading tab releases its lock within this time.
const BLOCKED_DELAY_MS = 500;

/** Only one tab can open the SQLite file. The lock is held until this tab closes. */
export function acquireInstanceLock(onBlocked: () => void): Promise<void> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(onBlocked, BLOCKED_DELAY_MS);
        navigator.locks
            .request(LOCK_NAME, () => {
                clearTimeout(timer);
                resolve();
                return new Promise(() => undefined);
            })
            .catch(reject);
    });
}
