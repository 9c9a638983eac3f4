import { useTranslation } from 'react-i18next';

/** A plan's or add-on's name: translated when the app knows it, else as the operator wrote it. */
export function useCatalogueName(): (item: { id: string; name: string }) => string {
  const { t } = useTranslation();
  return ({ id, name }) => t(`billing.names.${id}`, { defaultValue: '' }) || name;
}
