import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { PressableBox } from '@/components/PressableBox';
import { SURFACE_PANEL_PROPS } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';

import { type SourceName, SOURCES } from '../sources';

export const SourceTile: FC<{ source: SourceName; onPress: () => void }> = ({
    source,
    onPress,
}) => {
    const { t } = useTranslation();
    return (
        <PressableBox
            {...SURFACE_PANEL_PROPS}
            flex={1}
            gap="xxs"
            style={{ padding: 14, paddingRight: 4 }}
            onPress={onPress}
        >
            <IconTile
                icon={SOURCES[source].icon}
                size={40}
                backgroundColor={SOURCES[source].color}
            />
            <Text variant="labelMedium" marginTop="s" maxFontSizeMultiplier={1.5}>
                {t(`imports.sources.${source}.name`)}
            </Text>
            <Text variant="labelSmall" color="onSurfaceMuted" maxFontSizeMultiplier={1.5}>
                {t(`imports.sources.${source}.hint`)}
            </Text>
        </PressableBox>
    );
};
