import Copy from 'lucide-react-native/icons/copy';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { copyTextWithToast } from '@/components/copyText';
import type { LucideIcon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';

interface AddressRowProps {
    icon: LucideIcon;
    label: string;
    url: string;
}

export const AddressRow: FC<AddressRowProps> = ({ icon, label, url }) => {
    const { t } = useTranslation();
    return (
        <ListRow
            icon={icon}
            label={label}
            subtitle={url}
            trailing={
                <IconButton
                    icon={Copy}
                    iconSize={18}
                    color="onSurfaceMuted"
                    label={t('tokens.connect.copy', { label })}
                    onPress={() => copyTextWithToast(url, t('tokens.connect.copied'))}
                />
            }
        />
    );
};
