import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton';
import { FieldError } from './FieldError';
import { ModalSheet } from './ModalSheet';
import { Text } from './Text';

interface ConfirmSheetProps {
    isOpen: boolean;
    title: string;
    message: string;
    confirmLabel: string;
    errorMessage?: string | null;
    isPending?: boolean;
    onConfirm: () => void;
    onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export const ConfirmSheet: FC<ConfirmSheetProps> = ({
    message,
    confirmLabel,
    errorMessage,
    isPending,
    onConfirm,
    ...sheetProps
}) => {
    const { t } = useTranslation();
    return (
        <ModalSheet {...sheetProps}>
            <Text color="onSurfaceVariant" marginBottom="s">
                {message}
            </Text>
            {errorMessage ? <FieldError message={errorMessage} /> : null}
            <ActionButton
                variant="destructive"
                label={confirmLabel}
                isLoading={isPending}
                onPress={onConfirm}
            />
            <ActionButton variant="tonal" label={t('common.cancel')} onPress={sheetProps.onClose} />
        </ModalSheet>
    );
};
