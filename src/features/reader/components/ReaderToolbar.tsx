import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Headphones from 'lucide-react-native/icons/headphones';
import Highlighter from 'lucide-react-native/icons/highlighter';
import List from 'lucide-react-native/icons/list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/components/BottomBar';
import { BottomBarButton } from '@/components/BottomBarButton';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';

import type { ReaderSheetName } from './ReaderSheets';

const SHEET_BUTTONS = [
    { name: 'contents', icon: List },
    { name: 'highlights', icon: Highlighter },
    { name: 'appearance', icon: ALargeSmall },
] as const;

interface ReaderToolbarProps {
    isListening: boolean;
    onListenPress: () => void;
    onOpenSheet: (name: ReaderSheetName) => void;
}

export const ReaderToolbar: FC<ReaderToolbarProps> = ({
    isListening,
    onListenPress,
    onOpenSheet,
}) => {
    const { t } = useTranslation();
    const runIfEntitled = useEntitlementGuard();
    return (
        <BottomBar role="toolbar">
            {SHEET_BUTTONS.map(({ name, icon }) => (
                <BottomBarButton
                    key={name}
                    icon={icon}
                    label={t(`reader.toolbar.${name}`)}
                    onPress={() => onOpenSheet(name)}
                />
            ))}
            <BottomBarButton
                icon={Headphones}
                label={t('reader.toolbar.listen')}
                isSelected={isListening}
                onPress={onListenPress}
            />
            <BottomBarButton
                icon={Sparkles}
                label={t('reader.toolbar.ask')}
                onPress={() => runIfEntitled(() => onOpenSheet('ask'))}
            />
        </BottomBar>
    );
};
