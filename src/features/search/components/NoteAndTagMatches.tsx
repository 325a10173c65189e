import type { FC } from 'react';

import { Box, type BoxProps } from '@/components/Box';
import { Text } from '@/components/Text';
import { useTags } from '@/hooks/useTags';

import { countContainedTerms } from '../searchText';
import { MarkedText } from './MarkedText';

interface NoteAndTagMatchesProps extends BoxProps {
    note: string;
    tagIds: string[];
    terms: string[];
}

/** The note and the tags of a result, if they contain one of `terms`. */
export const NoteAndTagMatches: FC<NoteAndTagMatchesProps> = ({
    note,
    tagIds,
    terms,
    ...boxProps
}) => {
    const hasNoteMatch = countContainedTerms(note, terms) > 0;
    const tagNames = (useTags().data ?? [])
        .filter(({ id, name }) => tagIds.includes(id) && countContainedTerms(name, terms) > 0)
        .map(({ name }) => `#${name}`);
    if (!hasNoteMatch && tagNames.length === 0) return null;
    return (
        <Box gap="xs" {...boxProps}>
            {hasNoteMatch && (
                <Text variant="annotation" color="onSurfaceVariant" numberOfLines={3}>
                    <MarkedText text={note} terms={terms} />
                </Text>
            )}
            {tagNames.length > 0 && (
                <Text variant="labelSmall" color="onSurfaceVariant">
                    <MarkedText text={tagNames.join(' ')} terms={terms} />
                </Text>
            )}
        </Box>
    );
};
