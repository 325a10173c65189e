import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import maxLengths from '@/services/api/maxLengths.json';
import type { Item } from '@/services/api/types';

import { parseTagNames } from './tagInput';
import { t } from '../../i18n';
import { fetchItem } from '../../pages/libraryClient';
import { getCachedHighlights } from '../../pages/pageCache';
import { getPageKey } from '../../pages/urls';
import { getApiClient } from '../../services/connection';
import { sendMessage } from '../../services/messaging';
import { queueItem } from '../../services/storage';
import { useStoredValue } from '../hooks/useStoredValue';

export interface WebTab {
    id: number;
    url: string;
    title: string;
}

interface SaveFormState {
    savedItem?: Item | null;
    isQueued: boolean;
    location: Item['location'];
    setLocation(location: Item['location']): void;
    tagText: string;
    setTagText(text: string): void;
    tagError?: string;
    isSaving: boolean;
    hasError: boolean;
    submitForm(): void;
}

export function useSaveForm({ id: tabId, url }: WebTab): SaveFormState {
    // Until the user chooses, `location` is undefined, which keeps a saved item's location.
    const [location, setLocation] = useState<Item['location']>();
    const [tagText, setTagText] = useState('');
    const tagNames = parseTagNames(tagText);
    const hasLongTag = tagNames.some((name) => [...name].length > maxLengths.tagName);

    const isQueued = useStoredValue(queueItem).some(({ pageKey }) => pageKey === getPageKey(url));
    // The query runs again when it is enabled, which is when a queued save has been sent.
    const itemQuery = useQuery({
        queryKey: ['item', url],
        queryFn: () => findSavedItem(url),
        enabled: !isQueued,
    });
    const saveMutation = useMutation({
        mutationFn: () => sendMessage('saveTab', { tabId, fields: { url, location, tagNames } }),
        async onSuccess(result) {
            if (result === 'sent') await itemQuery.refetch();
            setTagText('');
        },
    });

    return {
        savedItem: itemQuery.data,
        isQueued: isQueued && !saveMutation.isPending,
        location: location ?? itemQuery.data?.location ?? 'inbox',
        setLocation,
        tagText,
        setTagText,
        tagError: hasLongTag ? t('popup.tagTooLong', { maxLength: maxLengths.tagName }) : undefined,
        isSaving: saveMutation.isPending,
        hasError: saveMutation.isError,
        submitForm() {
            if (!hasLongTag) saveMutation.mutate();
        },
    };
}

async function findSavedItem(url: string): Promise<Item | null> {
    const isIndexed = (await getCachedHighlights(url)) !== null;
    return isIndexed ? fetchItem(await getApiClient(), url) : null;
}
