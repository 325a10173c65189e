import type { FC } from 'react';

import { useRouteParams } from '@/navigation/useRouteParams';

import { SessionView } from '../components/session/SessionView';

export const PracticeScreen: FC = () => {
    const scope = useRouteParams<'Practice'>() ?? {};
    return <SessionView key={JSON.stringify(scope)} request={{ kind: 'practice', scope }} />;
};
