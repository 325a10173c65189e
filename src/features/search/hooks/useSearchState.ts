import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import type { SearchMode } from '../types';
import { useRecentQueries } from './useRecentQueries';

export interface SearchState {
    /** Keyword while the server is unavailable, and the selected mode otherwise. */
    mode: SearchMode;
    selectMode: (mode: SearchMode) => void;
    text: string;
    setText: (text: string) => void;
    /** The text that was last submitted. Ask answers only this. */
    submittedQuery: string;
    submitQuery: (text: string) => void;
    isServerAvailable: boolean;
    requestError: Error | null;
    setRequestError: (error: Error | null) => void;
}

export function useSearchState(): SearchState {
    const [selectedMode, selectMode] = useState<SearchMode>('keyword');
    const [queryText, setQueryText] = useState('');
    const [topicFilter, setTopicFilter] = useState('');
    const [submittedQuery, setSubmittedQuery] = useState('');
    const [requestError, setRequestError] = useState<Error | null>(null);
    const isServerAvailable = useIsOnline() && requestError === null;
    const mode = isServerAvailable ? selectedMode : 'keyword';
    const { saveQuery } = useRecentQueries(mode);

    const submitQuery = (text: string): void => {
        const query = text.trim();
        Keyboard.dismiss();
        if (!query || mode === 'topics') return;
        setQueryText(query);
        setSubmittedQuery(query);
        saveQuery(query);
    };

    return {
        mode,
        selectMode,
        text: mode === 'topics' ? topicFilter : queryText,
        setText: mode === 'topics' ? setTopicFilter : setQueryText,
        submittedQuery,
        submitQuery,
        isServerAvailable,
        requestError,
        setRequestError,
    };
}
