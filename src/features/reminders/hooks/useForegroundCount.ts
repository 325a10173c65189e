import { useEffect, useState } from 'react';

import { addForegroundListener } from '@/services/foreground';

/** Returns how many times the app has returned to the foreground since the caller mounted. */
export function useForegroundCount(): number {
    const [foregroundCount, setForegroundCount] = useState(0);
    useEffect(() => addForegroundListener(() => setForegroundCount((count) => count + 1)), []);
    return foregroundCount;
}
