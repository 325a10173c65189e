import Copy from 'lucide-react-native/icons/copy';
import Highlighter from 'lucide-react-native/icons/highlighter';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import type { HighlightColor } from '@/services/api/types';
import { HIGHLIGHT_COLORS } from '@/theme/highlightColors';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { MenuButton } from './MenuButton';

const COLORS = Object.keys(HIGHLIGHT_COLORS) as HighlightColor[];

interface SelectionMenuProps {
    selectedColor: HighlightColor;
    onColorSelect: (color: HighlightColor) => void;
    /** Given for an existing highlight. Remove then replaces Highlight. */
    onRemove?: () => void;
    onNote: () => void;
    onCopy: () => void;
}

export const SelectionMenu: FC<SelectionMenuProps> = ({
    selectedColor,
    onColorSelect,
    onRemove,
    onNote,
    onCopy,
}) => {
    const { t } = useTranslation();
    return (
        <Row role="toolbar" aria-label={t('reader.menu.label')} flex={1}>
            {onRemove ? (
                <MenuButton icon={Trash2} label={t('reader.menu.remove')} onPress={onRemove} />
            ) : (
                <MenuButton
                    icon={Highlighter}
                    label={t('reader.menu.highlight')}
                    onPress={() => onColorSelect(selectedColor)}
                />
            )}
            {COLORS.map((color) => (
                <PressableBox
                    key={color}
                    aria-label={t(`common.colors.${color}`)}
                    aria-selected={color === selectedColor}
                    onPress={() => onColorSelect(color)}
                    width={MIN_TOUCH_SIZE}
                    height="100%"
                    alignItems="center"
                    justifyContent="center"
                >
                    <Box
                        padding="xxs"
                        borderWidth={2}
                        borderRadius="round"
                        borderColor={color === selectedColor ? 'onFeatured' : 'transparent'}
                    >
                        <Box
                            width={26}
                            height={26}
                            borderRadius="round"
                            backgroundColor={HIGHLIGHT_COLORS[color].swatch}
                        />
                    </Box>
                </PressableBox>
            ))}
            <Box width={1} height={28} backgroundColor="featuredTrack" />
            <MenuButton icon={MessageSquareText} label={t('reader.menu.note')} onPress={onNote} />
            <MenuButton icon={Copy} label={t('reader.menu.copy')} onPress={onCopy} />
        </Row>
    );
};
