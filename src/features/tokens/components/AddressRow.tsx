import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { LucideIcon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/toast';

interface AddressRowProps {
    icon: LucideIcon;
    label: string;
    url: string;
}

export const AddressRow: FC<AddressRowProps> = ({ icon, label, url }) => {
    const { t } = useTranslation();
    const handleCopy = async (): Promise<void> => {
        const isCopied = await setStringAsync(url);
        if (isCopied) showToast({ message: t('tokens.connect.copied'), icon: Check });
    };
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
                    onPress={handleCopy}
                />
            }
        />
    );
};
