import { Layers, Store, Tablet } from 'lucide-react';
import type { FC } from 'react';

import { t } from '../../i18n';
import { type AmazonStore, NOTEBOOK_HOSTS } from '../../kindle/amazonStores';
import { getNotebookPattern } from '../../services/settings';
import { changeSettings } from '../../services/siteAccess';
import { FeatureSwitch } from '../components/FeatureSwitch';
import { KindleStatusRow } from '../components/KindleStatusRow';
import { ListRow } from '../components/ListRow';
import { ListSection } from '../components/ListSection';
import { SegmentedControl } from '../components/SegmentedControl';
import { useSettings } from '../hooks/useSettings';

const REVIEW_CHOICES = ['gradual', 'tomorrow', 'none'] as const;

export const KindleSection: FC = () => {
    const { isKindleEnabled, amazonStore, reviewChoice } = useSettings();

    function handleStoreChange(store: AmazonStore): void {
        void changeSettings(
            { amazonStore: store },
            isKindleEnabled ? getNotebookPattern(store) : undefined,
        );
    }

    return (
        <ListSection heading={t('kindle.heading')}>
            <FeatureSwitch
                icon={Tablet}
                title={t('kindle.switch')}
                detail={t('kindle.switchDetail')}
                pattern={getNotebookPattern(amazonStore)}
                isOn={isKindleEnabled}
                getFields={(isOn) => ({ isKindleEnabled: isOn })}
            />
            <ListRow as="label" icon={Store} title={t('kindle.amazonStore')}>
                <select
                    value={amazonStore}
                    onChange={(event) => handleStoreChange(event.target.value as AmazonStore)}
                >
                    {Object.keys(NOTEBOOK_HOSTS).map((store) => (
                        <option key={store}>{store}</option>
                    ))}
                </select>
            </ListRow>
            <div>
                <ListRow
                    icon={Layers}
                    title={t('kindle.reviewChoice')}
                    detail={t(`kindle.reviewChoices.${reviewChoice}.detail`)}
                />
                <div className="list-row-footer">
                    <SegmentedControl
                        label={t('kindle.reviewChoice')}
                        values={REVIEW_CHOICES}
                        selectedValue={reviewChoice}
                        getLabel={(choice) => t(`kindle.reviewChoices.${choice}.title`)}
                        onSelect={(choice) => changeSettings({ reviewChoice: choice })}
                    />
                </div>
            </div>
            <KindleStatusRow />
        </ListSection>
    );
};
