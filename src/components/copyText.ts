import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';

import { showErrorToast, showToast } from './toast';

/** Writes `text` to the clipboard and returns whether that succeeded. A failure shows a toast. */
export async function copyText(text: string): Promise<boolean> {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (!isCopied) showErrorToast(t('common.copyFailed'));
    return isCopied;
}

/** Like `copyText`, but also shows `successMessage` in a toast. */
export async function copyTextWithToast(
    text: string,
    successMessage: string = t('common.copied'),
): Promise<void> {
    if (await copyText(text)) showToast({ message: successMessage, icon: Copy });
}
