import type { FC, ReactNode } from 'react';

import { Box } from '@/components/Box';
import { SurfacePanel } from '@/components/SurfacePanel';
import type { Grade } from '@/services/api/types';

import { type CardPosition, SwipeableCard } from './SwipeableCard';
import type { CardTransition } from '../../hooks/useReviewSession';
import type { ScheduledHighlight } from '../../repositories/cardRepository';
import type { SessionState } from '../../reviewSession';

const EDGE_OFFSET = 7;
const EDGE_INSET = 12;
const EDGE_DEPTHS = [2, 1];

interface CardLayer {
    card: ScheduledHighlight | null;
    initialPosition: CardPosition;
    position: CardPosition;
}

interface CardStackProps {
    state: SessionState;
    transition: CardTransition | null;
    /** Without it the card cannot be dragged. */
    onSwipe?: (grade: Grade) => void;
    renderCard: (card: ScheduledHighlight) => ReactNode;
}

/** The current card above the edges of the next two, and the card that it is replacing. */
export const CardStack: FC<CardStackProps> = ({ state, transition, onSwipe, renderCard }) => (
    <Box flex={1} style={{ marginBottom: EDGE_DEPTHS.length * EDGE_OFFSET }}>
        {EDGE_DEPTHS.filter((depth) => depth < state.remainingCount).map((depth) => (
            <SurfacePanel
                key={depth}
                position="absolute"
                left={depth * EDGE_INSET}
                right={depth * EDGE_INSET}
                top={depth * EDGE_INSET}
                bottom={-depth * EDGE_OFFSET}
                borderRadius="featured"
                backgroundColor={depth === 1 ? 'surface' : 'surfaceVariant'}
            />
        ))}
        {listLayers(state.card, transition).map(
            ({ card, ...positions }) =>
                card && (
                    <SwipeableCard
                        key={card.id}
                        {...positions}
                        onSwipe={transition ? undefined : onSwipe}
                    >
                        {renderCard(card)}
                    </SwipeableCard>
                ),
        )}
    </Box>
);

/** Returns the cards to draw, from back to front. */
function listLayers(
    currentCard: ScheduledHighlight | null,
    transition: CardTransition | null,
): CardLayer[] {
    if (!transition) return [{ card: currentCard, initialPosition: 'back', position: 'front' }];

    const { action, grade, outgoingCard } = transition;
    const side = grade === 'again' || grade === 'hard' ? 'left' : 'right';
    // The outgoing card is still the current one until the transaction commits.
    const incomingCard = currentCard?.id === outgoingCard?.id ? null : currentCard;
    if (action === 'undo') {
        return [
            { card: outgoingCard, initialPosition: 'front', position: 'back' },
            { card: incomingCard, initialPosition: side, position: 'front' },
        ];
    }
    return [
        { card: incomingCard, initialPosition: 'back', position: 'front' },
        { card: outgoingCard, initialPosition: 'front', position: side },
    ];
}
