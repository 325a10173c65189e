import type { FC } from 'react';

import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Screen } from '@/components/Screen';

export const LibraryScreen: FC = () => (
    <Screen>
        <LargeTitleBar overline="" title="Library" />
    </Screen>
);
