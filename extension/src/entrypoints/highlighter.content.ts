import { defineContentScript } from 'wxt/utils/define-content-script';

import { startHighlighter } from '../highlighter/startHighlighter';

export default defineContentScript({
    // background/contentScripts.ts registers it for the sites that the user has allowed.
    registration: 'runtime',
    noScriptStartedPostMessage: true,
    main: startHighlighter,
});
