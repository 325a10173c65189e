import type { FC } from 'react';

import { useRouteParams } from '@/navigation/useRouteParams';

import { SessionView } from '../components/session/SessionView';

export const ReviewSessionScreen: FC = () => {
    const highlightIds = useRouteParams<'ReviewSession'>()?.highlightIds;
    if (!highlightIds) return <SessionView request={{ kind: 'daily' }} />;
    return <SessionView key={highlightIds.join()} request={{ kind: 'extra', highlightIds }} />;
};
