import { useMutation } from '@tanstack/react-query';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';

export interface UploadQueue {
    /** The first one is being uploaded. */
    assets: DocumentPickerAsset[];
    pickFiles: () => void;
    removeAsset: (asset: DocumentPickerAsset) => void;
}

export function useUploadQueue(): UploadQueue {
    const [assets, setAssets] = useState<DocumentPickerAsset[]>([]);
    const { mutate: pickFiles } = useMutation({
        // There is no type filter, because file providers often report ePub and Markdown as binary.
        mutationFn: () => getDocumentAsync({ multiple: true, base64: false }),
        onSuccess: (result) => setAssets((queued) => [...queued, ...(result.assets ?? [])]),
        meta: { shouldShowErrorToast: true },
    });
    return {
        assets,
        pickFiles,
        removeAsset: (asset) => setAssets((queued) => queued.filter((other) => other !== asset)),
    };
}
