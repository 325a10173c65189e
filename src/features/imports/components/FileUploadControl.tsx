import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ActionFooter } from '@/components/ActionFooter';
import { InlineBanner } from '@/components/InlineBanner';
import { ProgressLine } from '@/components/ProgressLine';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeRequestError } from '@/i18n/describeRequestError';

import { useImportUpload } from '../hooks/useStartImport';
import type { ImportSource } from '../types';

export const FileUploadControl: FC<{ source: ImportSource }> = ({ source }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const runIfEntitled = useEntitlementGuard();
    const { pickAndUploadFile, uploadFraction, error } = useImportUpload(source);
    const isUploading = uploadFraction !== null;
    return (
        <ActionFooter>
            {error && (
                <InlineBanner
                    icon={CircleAlert}
                    tone="error"
                    title={t('imports.upload.failed')}
                    detail={describeRequestError(error)}
                />
            )}
            {isUploading && <ProgressLine fraction={uploadFraction} />}
            <ActionButton
                label={
                    isUploading
                        ? t('imports.upload.progress', {
                              percent: Math.round(uploadFraction * 100),
                          })
                        : t('imports.upload.chooseFile')
                }
                icon={FileUp}
                isLoading={isUploading}
                isDisabled={!isOnline}
                onPress={() => runIfEntitled(pickAndUploadFile)}
            />
        </ActionFooter>
    );
};
