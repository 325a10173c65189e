import { t } from 'i18next';

import type { SqlExecutor } from '@/platform/sqlite';
import type { PendingChange } from '@/services/database/pendingChangeRepository';
import { findRecord } from '@/services/database/rows';
import { truncateText } from '@/utils/truncateText';

const MAX_SUBJECT_LENGTH = 60;
const CREATE_ACTIONS = { item: 'saveItem', highlight: 'addHighlight', tag: 'addTag' } as const;
const UNNAMED_ENTITY_ACTIONS = {
    user: 'editSettings',
    reviewCard: 'schedule',
    reviewLog: 'review',
    readingSession: 'read',
} as const;
const REASONS: Record<string, 'subscription' | 'deleted' | 'duplicate'> = {
    subscription_required: 'subscription',
    gone: 'deleted',
    not_found: 'deleted',
    conflict: 'duplicate',
};

type NamedEntity = keyof typeof CREATE_ACTIONS;
type Fields = PendingChange['payload'];
type UpdateAction =
    | 'restore'
    | 'editNote'
    | 'editTags'
    | 'move'
    | 'favorite'
    | 'unfavorite'
    | 'savePosition'
    | 'edit';

export interface RejectionDescription {
    changeId: string;
    /** What the user did, such as "Saving “Walden”". */
    action: string;
    reason: string;
}

export async function describeRejectedChange(
    executor: SqlExecutor,
    change: PendingChange,
): Promise<RejectionDescription> {
    const record = await findRecord(executor, change.entity, change.entityId);
    return {
        changeId: change.id,
        action: describeAction(change, { ...record }),
        reason: t(`settings.rejected.reasons.${REASONS[change.errorCode ?? ''] ?? 'unknown'}`),
    };
}

function describeAction({ entity, op, payload }: PendingChange, record: Fields): string {
    if (entity !== 'item' && entity !== 'highlight' && entity !== 'tag') {
        return t(`settings.rejected.actions.${UNNAMED_ENTITY_ACTIONS[entity]}`);
    }
    const actions = {
        create: CREATE_ACTIONS[entity],
        update: getUpdateAction(payload),
        delete: 'delete',
    } as const;
    const { title, sourceUrl, text, name, note, annotation } = { ...record, ...payload };
    const label =
        actions[op] === 'editNote' ? note || annotation : title || sourceUrl || text || name;
    return t(`settings.rejected.actions.${actions[op]}`, { subject: formatSubject(entity, label) });
}

function getUpdateAction(payload: Fields): UpdateAction {
    if (payload.note || payload.annotation) return 'editNote';
    if ('deletedAt' in payload) return 'restore';
    if ('tagIds' in payload) return 'editTags';
    if ('location' in payload) return 'move';
    if ('isFavorite' in payload) return payload.isFavorite ? 'favorite' : 'unfavorite';
    return 'position' in payload ? 'savePosition' : 'edit';
}

/** `label` is absent when the record was purged and the change does not name it. */
function formatSubject(entity: NamedEntity, label: unknown): string {
    return typeof label === 'string'
        ? `“${truncateText(label, MAX_SUBJECT_LENGTH)}”`
        : t(`settings.rejected.subjects.${entity}`);
}
