/** Injected into the tab that is being saved. Its result is the content of the capture. */
import { defineUnlistedScript } from 'wxt/utils/define-unlisted-script';

import { findPostId, findVideoId } from '../pages/urls';
import type { Capture } from '../queue/changes';
import { sendMessage } from '../services/messaging';
import { readThread } from '../x/readThread';
import { readVideo } from '../youtube/readVideo';

const MAX_HTML_BYTES = 20 * 1024 ** 2;
// Scripts and form fields can hold session secrets. JSON-LD is kept for its metadata.
const OMITTED_SELECTOR =
    'script:not([type="application/ld+json"]), style, input, textarea, margent-overlay';

export default defineUnlistedScript(async (): Promise<Partial<Capture>> => {
    const videoId = findVideoId(location.href);
    if (videoId) return readVideo(videoId);

    const postId = findPostId(location.href);
    if (postId) {
        const thread = await readThread(postId, await sendMessage('getObservedThread', postId));
        return { posts: thread.map(({ content }) => content) };
    }

    // Without `html` the server downloads the URL, which is how a PDF is saved.
    if (!document.contentType.includes('html')) return {};
    const page = document.cloneNode(true) as Document;
    page.querySelectorAll(OMITTED_SELECTOR).forEach((element) => element.remove());
    const html = page.documentElement.outerHTML.toWellFormed();
    return new Blob([html]).size <= MAX_HTML_BYTES ? { html } : {};
});
