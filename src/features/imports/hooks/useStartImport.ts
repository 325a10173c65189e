import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { readData } from '@/services/api/client';
import { uploadFile } from '@/services/api/uploadFile';

import type { ImportJob, ImportSource } from '../types';
import { getJobQueryKey } from './useImportJob';

interface ImportUpload {
    pickAndUploadFile: () => void;
    /** The fraction of the file that was sent, or null if no upload is running. */
    uploadFraction: number | null;
    error: Error | null;
}

export function useImportUpload(source: ImportSource): ImportUpload {
    const { connection } = useServices();
    const openJob = useOpenJob();
    const [uploadFraction, setUploadFraction] = useState<number | null>(null);
    const { mutate, error } = useMutation({
        async mutationFn() {
            // No type filter: pickers have no media type for .sqlite, .annot or, on Android, .md.
            const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
            if (!asset) return null;
            setUploadFraction(0);
            return uploadFile<ImportJob>(connection, {
                path: '/imports',
                asset,
                fields: { source, fileName: asset.name },
                onProgress: setUploadFraction,
            });
        },
        onSuccess: (job) => job && openJob(job),
        onSettled: () => setUploadFraction(null),
    });
    return { pickAndUploadFile: mutate, uploadFraction, error };
}

export function useTokenImport(source: ImportSource): UseMutationResult<ImportJob, Error, string> {
    const { api } = useServices();
    return useMutation({
        mutationFn: (sourceToken) =>
            readData(
                api.POST('/imports', {
                    body: { source, sourceToken },
                    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
                }),
            ),
        onSuccess: useOpenJob(),
    });
}

function useOpenJob(): (job: ImportJob) => void {
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    return (job) => {
        queryClient.setQueryData(getJobQueryKey(job.id), job);
        // A user who left during the upload finds the job among the recent imports.
        if (navigation.isFocused()) navigation.navigate('ImportJob', { jobId: job.id });
    };
}
