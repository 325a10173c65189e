/** Relays the posts from xObserver to the background, because the main world has no messaging. */
import { defineUnlistedScript } from 'wxt/utils/define-unlisted-script';

import { sendMessage } from '../services/messaging';
import type { Post } from '../x/posts';
import { BOOKMARKS_EVENT, CONVERSATION_EVENT } from '../x/responseEvents';
import { parseResponsePosts } from '../x/responseParser';

export default defineUnlistedScript(() => {
    document.addEventListener(BOOKMARKS_EVENT, (event) =>
        sendMessage('importBookmarks', readPosts(event)),
    );
    document.addEventListener(CONVERSATION_EVENT, (event) =>
        sendMessage('storeConversation', readPosts(event)),
    );
});

function readPosts(event: Event): Post[] {
    return parseResponsePosts(JSON.parse((event as CustomEvent<string>).detail));
}
