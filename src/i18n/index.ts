import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import auth from './en/auth.json';
import billing from './en/billing.json';
import common from './en/common.json';
import exportStrings from './en/exports.json';
import feed from './en/feed.json';
import fetchErrors from './en/fetchErrors.json';
import highlights from './en/highlights.json';
import imports from './en/imports.json';
import library from './en/library.json';
import newsletters from './en/newsletters.json';
import reader from './en/reader.json';
import reminders from './en/reminders.json';
import review from './en/review.json';
import scan from './en/scan.json';
import search from './en/search.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import stats from './en/stats.json';
import tags from './en/tags.json';
import tokens from './en/tokens.json';
import uploads from './en/uploads.json';

const translation = {
    auth,
    billing,
    common,
    exports: exportStrings,
    feed,
    fetchErrors,
    highlights,
    imports,
    library,
    newsletters,
    reader,
    reminders,
    review,
    scan,
    search,
    settings,
    sharing,
    stats,
    tags,
    tokens,
    uploads,
};

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof translation };
    }
}

void i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
});
