import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateUser, useUser } from '@/hooks/useUser';

import { OptionRow } from './OptionRow';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const ThemeRow: FC = () => {
    const { t } = useTranslation();
    const user = useUser();
    const updateUser = useUpdateUser();
    return (
        <OptionRow
            icon={SunMoon}
            label={t('settings.theme.title')}
            options={THEME_PREFERENCES.map((value) => ({
                value,
                title: t(`settings.theme.options.${value}`),
                detail: t(`settings.theme.details.${value}`),
            }))}
            value={user.theme}
            valueLabel={t(`settings.theme.options.${user.theme}`)}
            onChange={(theme) => updateUser({ theme })}
        />
    );
};
