import { BookmarkPlus, CircleCheck, Clock, Tag } from 'lucide-react';
import type { FC, SyntheticEvent } from 'react';

import { TagChips } from './TagChips';
import { useSaveForm, type WebTab } from './useSaveForm';
import { t } from '../../i18n';
import { getPageKind } from '../../pages/urls';
import { Button } from '../components/Button';
import { ErrorText } from '../components/ErrorText';
import { SegmentedControl } from '../components/SegmentedControl';
import { TextField } from '../components/TextField';

const LOCATIONS = ['inbox', 'later', 'archive'] as const;

export const SaveForm: FC<{ tab: WebTab }> = ({ tab }) => {
    const { savedItem, isQueued, ...form } = useSaveForm(tab);
    const isNew = !savedItem && !isQueued;

    function handleSubmit(event: SyntheticEvent): void {
        event.preventDefault();
        form.submitForm();
    }

    return (
        <form onSubmit={handleSubmit}>
            <div className="featured-panel">
                <p className="overline">{new URL(tab.url).hostname.replace(/^www\./, '')}</p>
                <h1 dir="auto">{tab.title}</h1>
                <p role="status" className="saved-label">
                    {isQueued && (
                        <>
                            <Clock size={16} />
                            {t('popup.queued')}
                        </>
                    )}
                    {savedItem && !isQueued && (
                        <>
                            <CircleCheck size={16} />
                            {t('popup.savedIn', {
                                location: t(`popup.locations.${savedItem.location}`),
                            })}
                        </>
                    )}
                </p>
            </div>
            <SegmentedControl
                label={t('popup.location')}
                values={LOCATIONS}
                selectedValue={form.location}
                getLabel={(location) => t(`popup.locations.${location}`)}
                onSelect={form.setLocation}
            />
            <TextField
                label={t('popup.tags')}
                icon={Tag}
                placeholder={t('popup.tagsPlaceholder')}
                value={form.tagText}
                error={form.tagError}
                readOnly={form.isSaving}
                onValueChange={form.setTagText}
            />
            <TagChips
                appliedTagIds={savedItem?.tagIds ?? []}
                text={form.tagText}
                onTextChange={form.setTagText}
            />
            {form.hasError && <ErrorText message={t('common.error')} />}
            <Button
                type="submit"
                variant="filled"
                icon={isNew ? BookmarkPlus : undefined}
                isLoading={form.isSaving}
            >
                {isNew ? t(`popup.save.${getPageKind(tab.url)}`) : t('popup.update')}
            </Button>
        </form>
    );
};
