import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';

import { HighlightCard } from '@/components/HighlightCard';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { SourcedHighlight } from '@/services/database/highlightRepository';

import { MarkedText } from './MarkedText';
import { NoteAndTagMatches } from './NoteAndTagMatches';
import { SourceCaption } from './SourceCaption';

interface HighlightResultProps {
    highlight: SourcedHighlight;
    terms: string[];
    onOpen?: () => void;
}

export const HighlightResult: FC<HighlightResultProps> = ({ highlight, terms, onOpen }) => {
    const navigation = useNavigation();
    const isNarrow = useIsNarrowLayout();
    const { id, text, note, tagIds } = highlight;
    const handlePress = (): void => {
        onOpen?.();
        navigation.navigate('HighlightDetail', { highlightId: id });
    };
    return (
        <HighlightCard
            highlight={highlight}
            maxLineCount={isNarrow ? 7 : 4}
            formattedText={<MarkedText text={text} terms={terms} />}
            caption={
                <>
                    <NoteAndTagMatches
                        note={note}
                        tagIds={tagIds}
                        terms={terms}
                        paddingBottom="s"
                    />
                    <SourceCaption source={highlight} terms={terms} />
                </>
            }
            onPress={handlePress}
        />
    );
};
