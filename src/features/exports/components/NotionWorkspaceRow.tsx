import NotebookText from 'lucide-react-native/icons/notebook-text';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';

import { describeNotionError } from '../describeNotionError';
import { useDisconnectNotion } from '../hooks/useNotion';

export const NotionWorkspaceRow: FC<{ workspaceName: string }> = ({ workspaceName }) => {
    const { t } = useTranslation();
    const [isConfirming, setIsConfirming] = useState(false);
    const { mutate: disconnectNotion, isPending, error } = useDisconnectNotion();
    const texts = t('exports.notion.workspace', { returnObjects: true });
    return (
        <>
            <ListRow
                icon={NotebookText}
                label={workspaceName || t('exports.formats.notion.name')}
                subtitle={texts.connected}
                trailing={
                    <ActionButton
                        isCompact
                        variant="tonal"
                        label={texts.disconnect}
                        onPress={() => setIsConfirming(true)}
                    />
                }
            />
            <ConfirmSheet
                isOpen={isConfirming}
                title={texts.confirmTitle}
                message={texts.confirmMessage}
                confirmLabel={texts.disconnect}
                errorMessage={error && describeNotionError(error)}
                isPending={isPending}
                onConfirm={disconnectNotion}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
};
