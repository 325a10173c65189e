export const NOTEBOOK_HOSTS = {
    'amazon.com': 'read.amazon.com',
    'amazon.co.uk': 'read.amazon.co.uk',
    'amazon.ca': 'read.amazon.ca',
    'amazon.in': 'read.amazon.in',
    'amazon.co.jp': 'read.amazon.co.jp',
    'amazon.de': 'lesen.amazon.de',
    'amazon.es': 'leer.amazon.es',
    'amazon.fr': 'lire.amazon.fr',
    'amazon.it': 'leggi.amazon.it',
    'amazon.nl': 'lezen.amazon.nl',
};

export type AmazonStore = keyof typeof NOTEBOOK_HOSTS;

export function getNotebookUrl(store: AmazonStore, query: Record<string, string> = {}): string {
    const url = new URL(`https://${NOTEBOOK_HOSTS[store]}/notebook`);
    url.search = new URLSearchParams(query).toString();
    return url.href;
}
