import { useSuspenseQuery } from '@tanstack/react-query';
import { Keyboard } from 'lucide-react';
import type { FC } from 'react';
import { browser } from 'wxt/browser';

import { t } from '../../i18n';
import { ListRow } from '../components/ListRow';
import { ListSection } from '../components/ListSection';

const COMMAND_NAMES = ['savePage', 'highlightSelection'] as const;

export const ShortcutSection: FC = () => {
    const { data: commands } = useSuspenseQuery({
        queryKey: ['commands'],
        queryFn: () => browser.commands.getAll(),
    });
    return (
        <ListSection heading={t('highlighting.shortcuts')}>
            {COMMAND_NAMES.map((name) => (
                <ListRow key={name} icon={Keyboard} title={t(`manifest.${name}`)}>
                    <kbd>
                        {commands.find((command) => command.name === name)?.shortcut ||
                            t('highlighting.noShortcut')}
                    </kbd>
                </ListRow>
            ))}
        </ListSection>
    );
};
