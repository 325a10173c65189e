import Sparkles from 'lucide-react-native/icons/sparkles';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { TextEditSheet } from '@/components/TextEditSheet';
import { useUpdateUser, useUser } from '@/hooks/useUser';
import maxLengths from '@/services/api/maxLengths.json';
import { truncateText } from '@/utils/truncateText';

import { useCanGenerateAnswers } from '../hooks/useCanGenerateAnswers';

const PREVIEW_LENGTH = 60;

export const CustomInstructionsRow: FC = () => {
    const { t } = useTranslation();
    const { aiInstructions } = useUser();
    const updateUser = useUpdateUser();
    const canGenerateAnswers = useCanGenerateAnswers();
    const [isEditing, setIsEditing] = useState(false);
    const preview = truncateText(aiInstructions, PREVIEW_LENGTH) || t('search.instructions.empty');
    return (
        <>
            <ListRow
                icon={Sparkles}
                label={t('search.instructions.title')}
                subtitle={
                    canGenerateAnswers === false ? t('search.instructions.noEffect') : preview
                }
                onPress={() => setIsEditing(true)}
            />
            <TextEditSheet
                isOpen={isEditing}
                title={t('search.instructions.title')}
                placeholder={t('search.instructions.placeholder')}
                initialText={aiInstructions}
                maxLength={maxLengths.aiInstructions}
                onSave={(text) => updateUser({ aiInstructions: text })}
                onClose={() => setIsEditing(false)}
            />
        </>
    );
};
