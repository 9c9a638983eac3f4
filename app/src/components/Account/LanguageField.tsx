import { type Language, languages } from '@receptionist/contract';
import { type Control, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { languageNames } from '../../constants/languageNames';
import { SelectField } from '../UI';

interface Props<Values extends { language: Language }> {
  control: Control<Values>;
  hint: string;
}

const options = languages.map((value) => ({ value, label: languageNames[value] }));

export function LanguageField<Values extends { language: Language }>({
  control,
  hint,
}: Props<Values>) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'language' as Path<Values> }).field;
  return (
    <SelectField
      label={t('profile.language')}
      hint={hint}
      options={options}
      value={value as Language}
      onChange={onChange}
    />
  );
}
