import Undo2 from 'lucide-react-native/icons/undo-2';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';

import { useKeyboardShortcut } from '../../hooks/useKeyboardShortcut';

interface UndoButtonProps {
    isDisabled: boolean;
    /** Ignores touches without looking disabled. */
    isLocked: boolean;
    onPress: () => void;
}

export const UndoButton: FC<UndoButtonProps> = ({ isDisabled, isLocked, onPress }) => {
    const { t } = useTranslation();
    useKeyboardShortcut('u', onPress);
    return (
        <Box style={{ pointerEvents: isLocked ? 'none' : 'auto' }}>
            <IconButton
                icon={Undo2}
                label={t('review.session.undo')}
                backgroundColor="surfaceVariant"
                isDisabled={isDisabled}
                onPress={onPress}
            />
        </Box>
    );
};
