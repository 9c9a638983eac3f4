import { type CallFilters, exportCalls } from '@receptionist/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { shareFile } from '../services/shareFile';
import { showFailure } from '../services/toast';
import { useFormat } from './useFormat';

/** Offers every call that matches the filters as a CSV file. */
export function useCallExport() {
  const { t } = useTranslation();
  const format = useFormat();
  return useMutation({
    mutationFn: (query: CallFilters) =>
      shareFile({
        url: exportCalls.path,
        query,
        name: `${t('calls.fileName')}-${format.today()}.csv`,
        mimeType: 'text/csv',
      }),
    onError: (error) => showFailure(error),
  });
}
