import { useStoredValue } from './useStoredValue';
import type { Settings } from '../../services/settings';
import { getEffectiveSettings } from '../../services/siteAccess';

export function useSettings(): Settings {
    return useStoredValue({ key: 'effectiveSettings', getValue: getEffectiveSettings });
}
