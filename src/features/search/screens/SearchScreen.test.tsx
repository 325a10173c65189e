import { fireEvent, screen } from '@testing-library/react-native';

import type { User } from '@/services/api/types';
import { setNetworkType } from '@tests/fakes/network';
import { buildErrorResponse, mockApi } from '@tests/mockApi';
import { createHighlight, createItem, createTestStore } from '@tests/records';
import { renderScreen } from '@tests/renderScreen';

import { SearchScreen } from './SearchScreen';
import { buildAnswer, UNCOVERED_ANSWER } from '../testing/buildAnswer';

const HIGHLIGHT_TEXT = 'Our life is frittered away by detail.';
const NO_TOPICS = { body: { topics: [], isLibraryTooSmall: true } };

async function renderSearch(userFields: Partial<User> = {}) {
    const store = await createTestStore(userFields);
    const itemId = await createItem(store);
    const highlightId = await createHighlight(store, {
        itemId,
        text: HIGHLIGHT_TEXT,
        note: 'Own less.',
    });
    return { ...(await renderScreen(SearchScreen, { store })), itemId, highlightId };
}

function selectMode(name: string) {
    fireEvent.press(screen.getByRole('radio', { name }));
}

function submitQuery(text: string) {
    const field = screen.getByPlaceholderText(/./);
    fireEvent.changeText(field, text);
    fireEvent(field, 'submitEditing');
}

it('offers Import when the library is empty', async () => {
    const { user, onNavigate } = await renderScreen(SearchScreen);

    await user.press(await screen.findByRole('button', { name: 'Import highlights' }));

    expect(onNavigate).toHaveBeenCalledWith('Import');
});

describe('Keyword', () => {
    it('opens a matching highlight', async () => {
        const { user, onNavigate, highlightId } = await renderSearch();

        submitQuery('fritter');
        await user.press(await screen.findByText(HIGHLIGHT_TEXT));

        expect(onNavigate).toHaveBeenCalledWith('HighlightDetail', { highlightId });
    });

    it('shows the note that matches', async () => {
        await renderSearch();

        submitQuery('own');

        expect(await screen.findByText('Own less.')).toBeOnTheScreen();
    });

    it('opens a full-text match at its passage', async () => {
        const { user, onNavigate, itemId } = await renderSearch();
        const items = [{ id: itemId, excerpt: 'The loon dived.' }];
        mockApi({ 'GET /search': { body: { highlights: [], items } } });

        submitQuery('loon');
        await user.press(await screen.findByText('The loon dived.'));

        expect(onNavigate).toHaveBeenCalledWith('Reader', {
            itemId,
            passageText: 'The loon dived.',
        });
    });

    it('repeats a recent search', async () => {
        const { user } = await renderSearch();
        submitQuery('fritter');
        await user.press(screen.getByRole('button', { name: 'Clear text' }));

        await user.press(await screen.findByRole('button', { name: 'fritter' }));

        expect(await screen.findByText(HIGHLIGHT_TEXT)).toBeOnTheScreen();
    });

    it('works offline, while the other modes are disabled', async () => {
        setNetworkType('NONE');
        await renderSearch();

        submitQuery('fritter');

        expect(await screen.findByText(HIGHLIGHT_TEXT)).toBeOnTheScreen();
        expect(screen.getByText('Meaning, Ask and Topics need a connection.')).toBeOnTheScreen();
        expect(screen.getByRole('radio', { name: 'Meaning' })).toBeDisabled();
    });
});

describe('Meaning', () => {
    it('shows the highlights that the server finds', async () => {
        const { highlightId } = await renderSearch();
        mockApi({ 'GET /search': { body: { highlights: [{ id: highlightId }], items: [] } } });

        selectMode('Meaning');
        submitQuery('minimalism');

        expect(await screen.findByText(HIGHLIGHT_TEXT)).toBeOnTheScreen();
    });

    it('shows weak matches on request when there are no results', async () => {
        const { user, highlightId } = await renderSearch();
        mockApi({
            'GET /search': ({ query }) => ({
                body: {
                    highlights: query.includeWeakMatches === 'true' ? [{ id: highlightId }] : [],
                    items: [],
                },
            }),
        });
        selectMode('Meaning');
        submitQuery('tidying');

        await user.press(await screen.findByRole('button', { name: 'Show looser matches' }));

        expect(await screen.findByText(HIGHLIGHT_TEXT)).toBeOnTheScreen();
    });

    it('falls back to keyword results after a failed request', async () => {
        await renderSearch();
        mockApi({ 'GET /search': buildErrorResponse(503, 'unavailable') });

        selectMode('Meaning');
        submitQuery('detail');

        expect(await screen.findByText(HIGHLIGHT_TEXT)).toBeOnTheScreen();
        expect(screen.getByText('Only Keyword works right now')).toBeOnTheScreen();
    });

    it('opens the Paywall for a lapsed user only on request', async () => {
        const { user, onNavigate } = await renderSearch({ subscriptionStatus: 'lapsed' });
        selectMode('Meaning');
        expect(onNavigate).not.toHaveBeenCalled();

        await user.press(screen.getByRole('button', { name: 'See plans' }));

        expect(onNavigate).toHaveBeenCalledWith('Paywall');
    });
});

describe('Ask', () => {
    it('opens the highlight of a citation', async () => {
        const { user, onNavigate, highlightId } = await renderSearch();
        mockApi({ 'POST /ask': { body: buildAnswer({ highlightId }) } });

        selectMode('Ask');
        submitQuery('How should I live?');
        await user.press(await screen.findByRole('button', { name: 'Open source 1' }));

        expect(onNavigate).toHaveBeenCalledWith('HighlightDetail', { highlightId });
    });

    it('says when the library does not cover the question', async () => {
        await renderSearch();
        mockApi({ 'POST /ask': { body: UNCOVERED_ANSWER } });

        selectMode('Ask');
        submitQuery('What is the capital of Peru?');

        expect(await screen.findByText('Your library doesn’t cover this')).toBeOnTheScreen();
    });
});

describe('Topics', () => {
    it('filters topics by their keywords', async () => {
        const { itemId } = await renderSearch();
        const members = { highlightIds: [], itemIds: [itemId] };
        const topics = [
            { ...members, label: 'Sleep and naps', keywords: ['bed'] },
            { ...members, label: 'Astronomy and moons', keywords: ['orbit'] },
        ];
        mockApi({ 'GET /topics': { body: { topics } } });

        selectMode('Topics');
        submitQuery('orbit');

        expect(await screen.findByText('Astronomy and moons')).toBeOnTheScreen();
        expect(screen.queryByText('Sleep and naps')).not.toBeOnTheScreen();
    });

    it('returns to Topics when a failed request is retried', async () => {
        const { user } = await renderSearch();
        selectMode('Topics');
        const retryButton = await screen.findByRole('button', { name: 'Retry' });
        mockApi({ 'GET /topics': NO_TOPICS });

        await user.press(retryButton);

        expect(await screen.findByText('Too early for topics')).toBeOnTheScreen();
    });
});
