import type { FC } from 'react';

import { Box } from '@/components/Box';
import { Icon, type LucideIcon } from '@/components/Icon';
import { SurfacePanel } from '@/components/SurfacePanel';
import { SHADOWS } from '@/theme/theme';

interface CardStackIllustrationProps {
    icon: LucideIcon;
    isFilled?: boolean;
}

export const CardStackIllustration: FC<CardStackIllustrationProps> = (iconProps) => (
    <Box aria-hidden width={210} height={128} alignItems="center">
        {[-1, 1].map((direction) => (
            <SurfacePanel
                key={direction}
                position="absolute"
                top={18}
                width={120}
                height={94}
                borderRadius="control"
                backgroundColor="surfaceVariant"
                style={{
                    transform: [{ translateX: direction * 36 }, { rotate: `${direction * 10}deg` }],
                }}
            />
        ))}
        <SurfacePanel
            width={144}
            height={112}
            alignItems="center"
            justifyContent="center"
            style={SHADOWS.level2}
        >
            <Box padding="l" borderRadius="round" backgroundColor="brand">
                <Icon {...iconProps} size={24} color="onBrand" strokeWidth={2.2} />
            </Box>
        </SurfacePanel>
    </Box>
);
