import Pencil from 'lucide-react-native/icons/pencil';
import { type FC, useState } from 'react';

import maxLengths from '@/services/api/maxLengths.json';

import { Icon } from './Icon';
import { PressableBox } from './PressableBox';
import { Row } from './Row';
import { Text } from './Text';
import { TextEditSheet } from './TextEditSheet';

interface NotePanelProps {
    title: string;
    text: string;
    placeholder: string;
    onSave: (text: string) => void;
}

/** The user's note on an item or highlight. Pressing it opens an editor. */
export const NotePanel: FC<NotePanelProps> = ({ title, text, placeholder, onSave }) => {
    const [isEditing, setIsEditing] = useState(false);
    return (
        <>
            <PressableBox
                onPress={() => setIsEditing(true)}
                paddingHorizontal="l"
                paddingVertical="m"
                gap="xs"
                borderRadius="control"
                backgroundColor="surfaceVariant"
            >
                <Row gap="s">
                    <Text variant="overline" color="onSurfaceMuted" flex={1}>
                        {title}
                    </Text>
                    <Icon icon={Pencil} size={16} color="onSurfaceMuted" />
                </Row>
                <Text
                    variant="annotation"
                    color={text ? 'onSurfaceVariant' : 'onSurfaceMuted'}
                    numberOfLines={10}
                >
                    {text || placeholder}
                </Text>
            </PressableBox>
            <TextEditSheet
                isOpen={isEditing}
                title={title}
                initialText={text}
                placeholder={placeholder}
                maxLength={maxLengths.note}
                onSave={onSave}
                onClose={() => setIsEditing(false)}
            />
        </>
    );
};
