import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Check, Plus } from 'lucide-react';
import type { FC } from 'react';

import { readData } from '@/services/api/client';
import type { Tag } from '@/services/api/types';

import { completeTagName, suggestTagNames } from './tagInput';
import { t } from '../../i18n';
import { getApiClient } from '../../services/connection';

interface TagChipsProps {
    appliedTagIds: string[];
    text: string;
    onTextChange: (text: string) => void;
}

/** The tags that the item has, then the library's tags that complete `text`. */
export const TagChips: FC<TagChipsProps> = ({ appliedTagIds, text, onTextChange }) => {
    const { data: tags = [] } = useQuery({
        // A save can create tags, so the list reloads when the item's tags change.
        queryKey: ['tags', appliedTagIds],
        queryFn: fetchRecentTags,
        placeholderData: keepPreviousData,
    });
    const appliedTags = tags.filter(({ id }) => appliedTagIds.includes(id));
    const otherNames = tags.filter((tag) => !appliedTags.includes(tag)).map(({ name }) => name);
    return (
        <div className="chips">
            {appliedTags.map(({ id, name }) => (
                <span key={id} className="chip applied">
                    <Check size={14} />
                    {name}
                </span>
            ))}
            {suggestTagNames(text, otherNames).map((name) => (
                <button
                    key={name}
                    type="button"
                    className="chip"
                    aria-label={t('popup.addTag', { name })}
                    onClick={() => onTextChange(completeTagName(text, name))}
                >
                    <Plus size={14} />
                    {name}
                </button>
            ))}
        </div>
    );
};

async function fetchRecentTags(): Promise<Tag[]> {
    const api = await getApiClient();
    return (await readData(api.GET('/tags', { params: { query: { limit: 500 } } }))).results;
}
