import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useServices } from '@/hooks/useServices';
import { useAdapters } from '@/platform/AdaptersContext';
import type { ShareOutcome } from '@/platform/highlightSharing';
import { getAuthorizationHeaders } from '@/services/api/client';

import { flushChanges } from '../flushChanges';
import type { FileFormat } from '../types';

const FILE_TYPES: Record<FileFormat, { extension: string; mimeType: string }> = {
    markdown: { extension: 'md', mimeType: 'text/markdown' },
    csv: { extension: 'csv', mimeType: 'text/csv' },
    obsidian: { extension: 'zip', mimeType: 'application/zip' },
};

/** Streams an export of `tagId`, or else of the whole library, to a file and shares it. */
export function useFileExport(tagId?: string): UseMutationResult<ShareOutcome, Error, FileFormat> {
    const { t } = useTranslation();
    const { connection, initialUser, syncScheduler } = useServices();
    const { fileSharing, fileStorage } = useAdapters();
    const directory = `${initialUser.id}/exports`;

    return useMutation({
        async mutationFn(format) {
            const { extension, mimeType } = FILE_TYPES[format];
            const url = `${connection.apiUrl}/exports/${format}${tagId ? `?tagId=${tagId}` : ''}`;
            const path = `${directory}/margent-${lightFormat(new Date(), 'yyyy-MM-dd')}.${extension}`;
            await flushChanges(syncScheduler);
            // A file is kept until the next export: Android apps read it after the sheet closes.
            await fileStorage.deleteDirectory(directory);
            await fileStorage.downloadFile(url, path, getAuthorizationHeaders(connection));
            return fileSharing.shareFile(path, mimeType);
        },
        onSuccess(outcome) {
            if (outcome === 'saved') {
                showToast({ message: t('exports.saved'), icon: Check, isRaised: true });
            }
        },
    });
}
