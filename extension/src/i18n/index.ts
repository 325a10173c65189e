import { createInstance } from 'i18next';

import translation from './en.json';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof translation };
    }
}

const i18next = createInstance();
void i18next.init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
});

/** For the popup and options page. Content scripts import en.json, to limit their bundle size. */
export const { t } = i18next;
