import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useUpdateUser, useUser } from '@/hooks/useUser';

const MODES = ['read', 'recall'] as const;

export const RecallModeControl: FC = () => {
    const { t } = useTranslation();
    const { isRecallEnabled } = useUser();
    const updateUser = useUpdateUser();
    return (
        <Box width={164}>
            <SegmentedControl
                label={t('review.session.mode')}
                options={MODES.map((mode) => ({ value: mode, label: t(`review.session.${mode}`) }))}
                value={isRecallEnabled ? 'recall' : 'read'}
                onChange={(mode) => updateUser({ isRecallEnabled: mode === 'recall' })}
            />
        </Box>
    );
};
