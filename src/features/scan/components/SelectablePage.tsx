import { Image } from 'expo-image';
import { type FC, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Box } from '@/components/Box';
import type { RecognizedPage } from '@/platform/textRecognizer';

import { useLineSwipe } from '../hooks/useLineSwipe';
import { toggleLineRange } from '../lineSelection';

export interface SelectablePageProps {
    page: RecognizedPage;
    selectedIndexes: ReadonlySet<number>;
    onChange: (selectedIndexes: Set<number>) => void;
}

/** The photo, scaled to fit, with an outline around each recognized line. */
export const SelectablePage: FC<SelectablePageProps> = ({ page, selectedIndexes, onChange }) => {
    const [size, setSize] = useState({ width: 0, height: 0 });
    const scale = Math.min(size.width / page.width, size.height / page.height);
    const gesture = useLineSwipe({ lines: page.lines, scale, selectedIndexes, onChange });

    return (
        <Box
            flex={1}
            marginHorizontal="xl"
            marginBottom="l"
            alignItems="center"
            onLayout={(event) => setSize(event.nativeEvent.layout)}
        >
            <GestureDetector gesture={gesture}>
                <Box
                    collapsable={false}
                    position="absolute"
                    width={page.width * scale}
                    height={page.height * scale}
                    borderRadius="small"
                    overflow="hidden"
                >
                    <Image
                        source={page.imageUri}
                        draggable={false}
                        style={StyleSheet.absoluteFill}
                    />
                    {page.lines.map(({ text, frame }, index) => (
                        <Box
                            key={index}
                            accessible
                            role="checkbox"
                            aria-label={text}
                            aria-checked={selectedIndexes.has(index)}
                            accessibilityActions={[{ name: 'activate' }]}
                            onAccessibilityAction={() =>
                                onChange(toggleLineRange(selectedIndexes, index, index))
                            }
                            position="absolute"
                            left={frame.left * scale}
                            top={frame.top * scale}
                            width={frame.width * scale}
                            height={frame.height * scale}
                            borderRadius="extraSmall"
                            borderWidth={1}
                            borderColor={selectedIndexes.has(index) ? 'brand' : 'outline'}
                            backgroundColor={selectedIndexes.has(index) ? 'brand' : 'transparent'}
                            opacity={0.6}
                            style={{ mixBlendMode: 'multiply' }}
                        />
                    ))}
                </Box>
            </GestureDetector>
        </Box>
    );
};
