import type { FC } from 'react';

import { Screen } from '@/components/Screen';
import { TopAppBar } from '@/components/TopAppBar';

export const ScanScreen: FC = () => (
    <Screen>
        <TopAppBar />
    </Screen>
);
