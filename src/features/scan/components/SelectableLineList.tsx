import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { FC } from 'react';
import { ScrollView } from 'react-native';

import { Icon } from '@/components/Icon';
import { PressableBox } from '@/components/PressableBox';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';
import { playHaptic } from '@/services/haptics';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { toggleLineRange } from '../lineSelection';
import type { SelectablePageProps } from './SelectablePage';

/** The recognized lines as rows, which follow the text size and are larger targets than the photo's. */
export const SelectableLineList: FC<SelectablePageProps> = ({
    page,
    selectedIndexes,
    onChange,
}) => {
    const handleToggle = (index: number): void => {
        playHaptic('selection');
        onChange(toggleLineRange(selectedIndexes, index, index));
    };
    return (
        <SurfacePanel
            flex={1}
            padding="none"
            marginHorizontal="xl"
            marginBottom="l"
            overflow="hidden"
        >
            <ScrollView>
                {page.lines.map(({ text }, index) => {
                    const isSelected = selectedIndexes.has(index);
                    return (
                        <PressableBox
                            key={index}
                            role="checkbox"
                            aria-checked={isSelected}
                            feedback="fill"
                            onPress={() => handleToggle(index)}
                            flexDirection="row"
                            alignItems="center"
                            gap="m"
                            minHeight={MIN_TOUCH_SIZE}
                            paddingHorizontal="l"
                            paddingVertical="s"
                            borderBottomWidth={1}
                            borderColor="outlineVariant"
                            backgroundColor={isSelected ? 'highlightYellow' : 'transparent'}
                        >
                            <Icon
                                icon={isSelected ? SquareCheck : Square}
                                color={isSelected ? 'brand' : 'outline'}
                            />
                            <Text variant="quoteSmall" flex={1}>
                                {text}
                            </Text>
                        </PressableBox>
                    );
                })}
            </ScrollView>
        </SurfacePanel>
    );
};
