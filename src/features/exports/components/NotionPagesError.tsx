import Unplug from 'lucide-react-native/icons/unplug';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/components/ErrorView';
import { StatusView } from '@/components/StatusView';
import { hasErrorCode } from '@/services/api/errors';

import { describeNotionError } from '../describeNotionError';
import { useDisconnectNotion } from '../hooks/useNotion';

export const NotionPagesError: FC<{ error: Error; onRetry: () => void }> = ({ error, onRetry }) => {
    const { t } = useTranslation();
    const disconnection = useDisconnectNotion();
    const title = t('exports.notion.pages.failed');
    const message = describeNotionError(disconnection.error ?? error);
    if (!hasErrorCode(error, 'invalid_token')) {
        return <ErrorView title={title} message={message} onRetry={onRetry} />;
    }

    const action = {
        label: t('exports.notion.pages.reconnect'),
        isLoading: disconnection.isPending,
        onPress: disconnection.mutate,
    };
    return (
        <StatusView icon={Unplug} tone="error" title={title} message={message} actions={[action]} />
    );
};
