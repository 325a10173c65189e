import type { HighlightColor } from '@/services/api/types';

import { showResult, showToast } from './toast';
import { highlighter as strings } from '../i18n/en.json';
import { applyChange, type HighlightChange, type PageHighlight } from '../queue/changes';
import { sendMessage } from '../services/messaging';

export interface HighlightStore {
    getLastColor(): HighlightColor;
    /** Loads the highlights of the current URL from the cache, and then from the server. */
    loadHighlights(): Promise<void>;
    /** Applies `change` optimistically, and passes it to the background's queue. */
    submitChange(change: HighlightChange): Promise<void>;
}

export function createHighlightStore(
    onChange: (highlights: PageHighlight[]) => void,
): HighlightStore {
    let highlights: PageHighlight[] = [];
    let lastColor: HighlightColor = 'yellow';
    // Incremented by each load and edit, so that the response to an earlier load is ignored.
    let version = 0;

    function setHighlights(nextHighlights: PageHighlight[] | null): void {
        highlights = nextHighlights ?? [];
        onChange(highlights);
    }

    return {
        getLastColor: () => lastColor,

        async loadHighlights() {
            const loadVersion = ++version;
            const url = location.href;
            const state = await sendMessage('getPageState', url);
            if (loadVersion !== version) return;
            lastColor = state.lastColor;
            setHighlights(state.highlights);
            if (!state.highlights) return;
            void sendMessage('refreshHighlights', url).then((serverHighlights) => {
                if (loadVersion === version) setHighlights(serverHighlights);
            });
        },

        async submitChange(change) {
            version++;
            const previousHighlights = highlights;
            if (change.type === 'createHighlight') lastColor = change.highlight.color;
            setHighlights(applyChange(highlights, change));
            try {
                const result = await sendMessage('changeHighlight', change);
                const isFirstHighlight =
                    change.type === 'createHighlight' && previousHighlights.length === 0;
                // The toast of a deletion offers Undo, so no warning may replace it.
                const hasWarning = result !== 'sent' && change.type !== 'deleteHighlight';
                if (isFirstHighlight || hasWarning) showResult(result);
            } catch {
                // An update of the extension disconnects the scripts in open tabs.
                setHighlights(previousHighlights);
                showToast(strings.unavailable, { isWarning: true });
            }
        },
    };
}
