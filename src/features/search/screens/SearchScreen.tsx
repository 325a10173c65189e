import type { FC } from 'react';

import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Screen } from '@/components/Screen';

export const SearchScreen: FC = () => (
    <Screen>
        <LargeTitleBar overline="" title="Search" />
    </Screen>
);
