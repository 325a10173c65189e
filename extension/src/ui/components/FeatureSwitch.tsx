import { type FC, useState } from 'react';

import { ErrorText } from './ErrorText';
import { ListRow, type ListRowProps } from './ListRow';
import { t } from '../../i18n';
import type { Settings } from '../../services/settings';
import { changeSettings } from '../../services/siteAccess';

interface FeatureSwitchProps extends ListRowProps {
    /** The host permission that is requested when the switch is turned on. */
    pattern: string;
    isOn: boolean;
    isDisabled?: boolean;
    getFields: (isOn: boolean) => Partial<Settings>;
}

export const FeatureSwitch: FC<FeatureSwitchProps> = ({
    pattern,
    isOn,
    isDisabled,
    getFields,
    ...rowProps
}) => {
    const [isDenied, setIsDenied] = useState(false);

    async function handleChange(): Promise<void> {
        const isGranted = await changeSettings(getFields(!isOn), isOn ? undefined : pattern);
        setIsDenied(!isGranted);
    }

    return (
        <div>
            <ListRow as="label" {...rowProps}>
                <input
                    type="checkbox"
                    role="switch"
                    checked={isOn}
                    disabled={isDisabled}
                    onChange={handleChange}
                />
            </ListRow>
            {isDenied && (
                <div className="list-row-footer">
                    <ErrorText message={t('access.denied')} />
                </div>
            )}
        </div>
    );
};
