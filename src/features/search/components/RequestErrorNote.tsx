import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { InlineBanner } from '@/components/InlineBanner';
import { describeRequestError } from '@/i18n/describeRequestError';

interface RequestErrorNoteProps {
    title: string;
    error: Error;
    onRetry: () => void;
}

export const RequestErrorNote: FC<RequestErrorNoteProps> = ({ title, error, onRetry }) => {
    const { t } = useTranslation();
    return (
        <InlineBanner
            tone="error"
            icon={TriangleAlert}
            title={title}
            detail={describeRequestError(error)}
            trailing={
                <IconButton
                    icon={RotateCw}
                    label={t('common.retry')}
                    color="error"
                    onPress={onRetry}
                />
            }
        />
    );
};
