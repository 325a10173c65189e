import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useBottomPadding } from '@/hooks/useBottomPadding';

import { StatusView } from './StatusView';

interface ErrorViewProps {
    title?: string;
    message?: string;
    onRetry: () => void;
}

/** The state of a screen that has no content because loading or rendering failed. */
export const ErrorView: FC<ErrorViewProps> = ({ title, message, onRetry }) => {
    const { t } = useTranslation();
    const paddingBottom = useBottomPadding();
    return (
        <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, paddingBottom }}
        >
            <StatusView
                icon={TriangleAlert}
                tone="error"
                title={title ?? t('common.error.title')}
                message={message ?? t('common.error.message')}
                actions={[{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }]}
            />
        </ScrollView>
    );
};
