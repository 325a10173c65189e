import { Highlighter } from 'lucide-react';
import type { FC } from 'react';

import { t } from '../../i18n';
import { ALL_SITES_PATTERN, getSitePattern } from '../../services/settings';
import { FeatureSwitch } from '../components/FeatureSwitch';
import { useSettings } from '../hooks/useSettings';

export const SiteSwitch: FC<{ url: string }> = ({ url }) => {
    const { highlightPatterns } = useSettings();
    const sitePattern = getSitePattern(url);
    const otherPatterns = highlightPatterns.filter((pattern) => pattern !== sitePattern);
    const isOnForAllSites = highlightPatterns.includes(ALL_SITES_PATTERN);
    return (
        <FeatureSwitch
            icon={Highlighter}
            title={t('popup.highlightSite')}
            detail={t(
                isOnForAllSites ? 'popup.highlightAllSitesDetail' : 'popup.highlightSiteDetail',
            )}
            pattern={sitePattern}
            isOn={isOnForAllSites || highlightPatterns.includes(sitePattern)}
            isDisabled={isOnForAllSites}
            getFields={(isOn) => ({
                highlightPatterns: isOn ? [...otherPatterns, sitePattern] : otherPatterns,
            })}
        />
    );
};
