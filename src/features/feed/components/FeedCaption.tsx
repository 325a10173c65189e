import type { FC } from 'react';

import { Text } from '@/components/Text';

export const FeedCaption: FC<{ children: string }> = ({ children }) => (
    <Text variant="annotation" color="onSurfaceMuted" textAlign="center" padding="l">
        {children}
    </Text>
);
