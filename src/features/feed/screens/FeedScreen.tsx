import type { FC } from 'react';

import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Screen } from '@/components/Screen';

export const FeedScreen: FC = () => (
    <Screen>
        <LargeTitleBar overline="" title="Feed" />
    </Screen>
);
