import type { Notifications } from '../notifications';

const REVIEW_FRAGMENT = '#review';

/** In a browser, the only reminder is the email, whose link ends in REVIEW_FRAGMENT. */
export const notifications: Notifications = {
    getPermission: () => Promise.resolve('unsupported'),
    requestPermission: () => Promise.resolve(),
    replaceSchedule: () => Promise.resolve(),
    getPushToken: () => Promise.reject(new Error('A browser has no push token')),
    deletePushToken: () => Promise.resolve(),
    addOpenListener(listener) {
        const handleFragment = (): void => {
            if (location.hash !== REVIEW_FRAGMENT) return;
            history.replaceState(null, '', location.pathname);
            listener();
        };
        handleFragment();
        window.addEventListener('hashchange', handleFragment);
        return () => window.removeEventListener('hashchange', handleFragment);
    },
};
