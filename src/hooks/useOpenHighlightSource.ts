import { useNavigation } from '@react-navigation/native';

import type { SourcedHighlight } from '@/services/database/highlightRepository';

/** Returns a function that opens a highlight at its passage, or its item if that has no content. */
export function useOpenHighlightSource(): (highlight: SourcedHighlight) => void {
    const navigation = useNavigation();
    return ({ id, itemId, hasContent }) => {
        if (hasContent) navigation.navigate('Reader', { itemId, highlightId: id });
        else navigation.navigate('ItemDetail', { itemId });
    };
}
