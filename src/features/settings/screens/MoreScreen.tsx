import type { FC } from 'react';

import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Screen } from '@/components/Screen';

export const MoreScreen: FC = () => (
    <Screen>
        <LargeTitleBar overline="" title="More" />
    </Screen>
);
