import { Bookmark, ChevronRight, ExternalLink } from 'lucide-react';
import type { FC } from 'react';

import { t } from '../../i18n';
import { X_PATTERN } from '../../services/settings';
import { FeatureSwitch } from '../components/FeatureSwitch';
import { ListRow } from '../components/ListRow';
import { ListSection } from '../components/ListSection';
import { useSettings } from '../hooks/useSettings';

const BOOKMARKS_URL = 'https://x.com/i/bookmarks';

export const XSection: FC = () => {
    const { isXEnabled } = useSettings();
    return (
        <ListSection heading={t('x.heading')}>
            <FeatureSwitch
                icon={Bookmark}
                title={t('x.switch')}
                detail={t('x.switchDetail')}
                pattern={X_PATTERN}
                isOn={isXEnabled}
                getFields={(isOn) => ({ isXEnabled: isOn })}
            />
            {isXEnabled && (
                <a href={BOOKMARKS_URL} target="_blank" rel="noreferrer">
                    <ListRow icon={ExternalLink} title={t('x.open')}>
                        <ChevronRight size={18} />
                    </ListRow>
                </a>
            )}
        </ListSection>
    );
};
