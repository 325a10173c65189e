import AtSign from 'lucide-react-native/icons/at-sign';
import BookOpen from 'lucide-react-native/icons/book-open';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileText from 'lucide-react-native/icons/file-text';
import Headphones from 'lucide-react-native/icons/headphones';
import Mail from 'lucide-react-native/icons/mail';
import Newspaper from 'lucide-react-native/icons/newspaper';

import type { Item } from '@/services/api/types';

import type { LucideIcon } from './Icon';

export const ITEM_TYPE_ICONS: Record<Item['type'], LucideIcon> = {
    book: BookOpen,
    article: Newspaper,
    newsletter: Mail,
    video: CirclePlay,
    podcast: Headphones,
    document: FileText,
    tweet: AtSign,
};
