import type { FC } from 'react';

import { Text } from './Text';

export const SectionLabel: FC<{ children: string }> = ({ children }) => (
    <Text variant="overline" color="onSurfaceMuted" role="heading">
        {children}
    </Text>
);
