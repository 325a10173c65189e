import { useNavigation } from '@react-navigation/native';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ActionFooter } from '@/components/ActionFooter';
import { FieldError } from '@/components/FieldError';
import { ScrollBody } from '@/components/ScrollBody';
import { StepHeading } from '@/components/StepHeading';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Tag } from '@/services/api/types';

import { useFileExport } from '../hooks/useFileExport';
import { useScopeCounts } from '../hooks/useScopeCounts';
import type { ExportFormat } from '../types';
import { FormatPicker } from './FormatPicker';
import { OfflineBanner } from './OfflineBanner';
import { ScopePicker } from './ScopePicker';

export const ExportForm: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const [format, setFormat] = useState<ExportFormat>('markdown');
    const [tag, setTag] = useState<Tag | null>(null);
    const isScopeEmpty = useScopeCounts(tag?.id).data?.itemCount === 0;
    const { mutate: exportFile, isPending, isError } = useFileExport(tag?.id);

    const handleSubmit = (): void => {
        if (format === 'notion') navigation.navigate('NotionExport', { tagId: tag?.id });
        else exportFile(format);
    };

    return (
        <>
            <ScrollBody>
                <StepHeading title={t('exports.heading')} detail={t('exports.detail')} />
                <OfflineBanner />
                <FormatPicker value={format} onChange={setFormat} />
                <ScopePicker tag={tag} onChange={setTag} />
            </ScrollBody>
            <ActionFooter>
                {isError && <FieldError message={t('exports.failed')} />}
                <ActionButton
                    label={t(isPending ? 'exports.preparing' : `exports.formats.${format}.action`)}
                    isLoading={isPending}
                    isDisabled={!isOnline || isScopeEmpty}
                    onPress={handleSubmit}
                />
            </ActionFooter>
        </>
    );
};
