import { Globe, Highlighter, X } from 'lucide-react';
import type { FC } from 'react';

import { t } from '../../i18n';
import { ALL_SITES_PATTERN, getPatternHost } from '../../services/settings';
import { changeSettings } from '../../services/siteAccess';
import { FeatureSwitch } from '../components/FeatureSwitch';
import { ListRow } from '../components/ListRow';
import { ListSection } from '../components/ListSection';
import { useSettings } from '../hooks/useSettings';

export const HighlightingSection: FC = () => {
    const { highlightPatterns } = useSettings();
    const sitePatterns = highlightPatterns.filter((pattern) => pattern !== ALL_SITES_PATTERN);

    function handleRemove(removedPattern: string): void {
        void changeSettings({
            highlightPatterns: highlightPatterns.filter((pattern) => pattern !== removedPattern),
        });
    }

    return (
        <ListSection heading={t('highlighting.heading')}>
            <FeatureSwitch
                icon={Highlighter}
                title={t('highlighting.allSites')}
                detail={t('highlighting.allSitesDetail')}
                pattern={ALL_SITES_PATTERN}
                isOn={highlightPatterns.includes(ALL_SITES_PATTERN)}
                getFields={(isOn) => ({
                    highlightPatterns: isOn ? [...sitePatterns, ALL_SITES_PATTERN] : sitePatterns,
                })}
            />
            {sitePatterns.map((pattern) => (
                <ListRow key={pattern} icon={Globe} title={getPatternHost(pattern)}>
                    <button
                        className="icon-button"
                        aria-label={t('highlighting.removeSite', { site: getPatternHost(pattern) })}
                        onClick={() => handleRemove(pattern)}
                    >
                        <X size={18} />
                    </button>
                </ListRow>
            ))}
        </ListSection>
    );
};
