import Trash2 from 'lucide-react-native/icons/trash-2';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActionButtonProps } from './ActionButton';
import { StatusView } from './StatusView';

interface MissingRecordViewProps {
    kind: 'item' | 'itemInTrash' | 'highlight' | 'tag';
    action?: ActionButtonProps;
}

/** The state of a screen whose record has been deleted, perhaps on another device. */
export const MissingRecordView: FC<MissingRecordViewProps> = ({ kind, action }) => {
    const { t } = useTranslation();
    return (
        <StatusView
            icon={Trash2}
            tone="neutral"
            title={t(`library.missing.${kind}.title`)}
            message={t(`library.missing.${kind}.message`)}
            actions={action && [action]}
        />
    );
};
