import { useTranslation } from 'react-i18next';
import type { MessageSearch } from '../../services/messages/cache';
import { EmptyState } from '../UI';

const ICONS = {
  all: 'mail-outline',
  todo: 'checkmark-done-outline',
  unread: 'mail-open-outline',
  flagged: 'flag-outline',
  search: 'search-outline',
} as const;

export function NoMessages({ filter, q, onShowAll }: MessageSearch & { onShowAll(): void }) {
  const { t } = useTranslation();
  const view = q ? 'search' : (filter ?? 'all');
  return (
    <EmptyState
      icon={ICONS[view]}
      title={t(`messages.empty.${view}.title`)}
      text={t(`messages.empty.${view}.text`)}
      action={
        view === 'all' ? undefined : { label: t('messages.empty.showAll'), onPress: onShowAll }
      }
    />
  );
}
