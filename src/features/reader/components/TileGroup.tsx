import type { ReactElement, ReactNode } from 'react';

import { Box } from '@/components/Box';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { playHaptic } from '@/services/haptics';

interface TileGroupProps<Value> {
    label: string;
    tiles: { value: Value; label: string; fillColor: string; content: ReactNode }[];
    tileHeight: number;
    value: Value;
    onChange: (value: Value) => void;
}

/** A labeled row of tiles, of which one is selected. */
export function TileGroup<Value>({
    label,
    tiles,
    tileHeight,
    value,
    onChange,
}: TileGroupProps<Value>): ReactElement {
    const handleSelect = (selectedValue: Value): void => {
        playHaptic('selection');
        onChange(selectedValue);
    };
    return (
        <Box gap="s" paddingTop="xs">
            <SectionLabel>{label}</SectionLabel>
            <Row role="radiogroup" aria-label={label} gap="s">
                {tiles.map((tile) => (
                    <PressableBox
                        key={tile.label}
                        role="radio"
                        aria-label={tile.label}
                        aria-checked={tile.value === value}
                        onPress={() => handleSelect(tile.value)}
                        flexGrow={1}
                        flexBasis={48}
                        height={tileHeight}
                        alignItems="center"
                        justifyContent="center"
                        borderRadius="control"
                        borderWidth={tile.value === value ? 2 : 1}
                        borderColor={tile.value === value ? 'primary' : 'outlineVariant'}
                        style={{ backgroundColor: tile.fillColor }}
                    >
                        {tile.content}
                    </PressableBox>
                ))}
            </Row>
        </Box>
    );
}
