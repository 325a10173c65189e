export interface Plan {
    /** The store's product id. */
    id: string;
    period: 'month' | 'year';
    price: number;
    /** ISO 4217. */
    currencyCode: string;
}

/** The body of `POST /billing/receipt`. */
export interface StoreReceipt {
    store: string;
    receipt: string;
}

export type PurchaseResult =
    | { status: 'purchased'; receipt: StoreReceipt }
    /** A pending purchase awaits approval or payment. Once it completes, `restore` returns it. */
    | { status: 'cancelled' | 'pending' };

export class StoreUnavailableError extends Error {
    constructor() {
        super('No app store is available on this device');
        this.name = 'StoreUnavailableError';
    }
}

/** The app store's billing. Where there is no store, methods reject with StoreUnavailableError. */
export interface Billing {
    getPlans(): Promise<Plan[]>;
    purchase(planId: string): Promise<PurchaseResult>;
    /** Returns the latest receipt, if any. It also runs in the background, so it must not prompt. */
    restore(): Promise<StoreReceipt | null>;
}
