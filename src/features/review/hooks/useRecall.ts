import { useState } from 'react';

import { useUser } from '@/hooks/useUser';
import type { Highlight } from '@/services/api/types';
import { playHaptic } from '@/services/haptics';

import { getHiddenPhrases } from '../recall/hiddenPhrases';

/** `off` also applies in Recall mode, to a highlight that is too short to hide a phrase. */
export type RecallPhase = 'off' | 'hidden' | 'revealed';

interface RecallControls {
    getRecallPhase: (highlight: Highlight) => RecallPhase;
    revealCard: (highlight: Highlight) => void;
}

export function useRecall(): RecallControls {
    const { isRecallEnabled } = useUser();
    const [revealedId, setRevealedId] = useState<string | null>(null);
    return {
        getRecallPhase(highlight) {
            if (!isRecallEnabled || getHiddenPhrases(highlight).length === 0) return 'off';
            return highlight.id === revealedId ? 'revealed' : 'hidden';
        },
        revealCard(highlight) {
            playHaptic('selection');
            setRevealedId(highlight.id);
        },
    };
}
