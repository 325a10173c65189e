import type { FC } from 'react';

import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Screen } from '@/components/Screen';

export const ReviewHomeScreen: FC = () => (
    <Screen>
        <LargeTitleBar overline="" title="Review" />
    </Screen>
);
