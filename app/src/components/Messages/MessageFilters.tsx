import { type MessageFilter, messageFilters } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useMessageCounts } from '../../hooks/useMessages';
import { Chip, ChipRow } from '../UI';

interface Props {
  chosen?: MessageFilter;
  onChoose(filter?: MessageFilter): void;
}

export function MessageFilters({ chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const { todoCount } = useMessageCounts();
  function labelOf(filter?: MessageFilter): string {
    const label = t(`messages.filters.${filter ?? 'all'}`);
    return filter === 'todo' && todoCount > 0
      ? t('messages.filterWithCount', { filter: label, count: todoCount })
      : label;
  }
  return (
    <ChipRow>
      {[undefined, ...messageFilters].map((filter) => (
        <Chip
          key={filter ?? 'all'}
          label={labelOf(filter)}
          chosen={filter === chosen}
          onPress={() => onChoose(filter)}
        />
      ))}
    </ChipRow>
  );
}
