import { act } from '@testing-library/react-native';

import { setUpDownloads } from '@/services/downloads/testing/setUpDownloads';
import { setNetworkType } from '@tests/fakes/network';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { useAutoDownload } from './useAutoDownload';

const EMPTY_SYNC_RESPONSE = {
    changeResults: [],
    records: [],
    cursor: 0,
    hasMore: false,
    epoch: '1',
};

function AutoDownloadHost() {
    useAutoDownload();
    return null;
}

/** Syncs on a network of `networkType`. Returns a function that checks one article's copy. */
async function syncOnNetwork(networkType: 'WIFI' | 'CELLULAR') {
    setNetworkType(networkType);
    const { store, routes, addArticle, isDownloaded } = await setUpDownloads();
    routes['POST /sync'] = { body: EMPTY_SYNC_RESPONSE };
    const item = await addArticle();
    const { services } = await renderScreen(AutoDownloadHost, { store });
    void services.syncScheduler.requestSync();
    await advanceTime(100);
    return () => isDownloaded(item);
}

it('downloads after a sync on Wi-Fi', async () => {
    const isDownloaded = await syncOnNetwork('WIFI');

    expect(await isDownloaded()).toBe(true);
});

it('downloads nothing on a cellular network', async () => {
    const isDownloaded = await syncOnNetwork('CELLULAR');

    expect(await isDownloaded()).toBe(false);
});

it('downloads on joining Wi-Fi', async () => {
    const isDownloaded = await syncOnNetwork('CELLULAR');

    act(() => setNetworkType('WIFI'));
    await advanceTime(100);

    expect(await isDownloaded()).toBe(true);
});
