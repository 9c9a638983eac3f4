import { useNavigation } from '@react-navigation/native';
import { cityOf, updateBusiness } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { BusinessFields } from '../../components/Account/BusinessFields';
import {
  Banner,
  Column,
  DiscardGuard,
  SaveButton,
  SettingsRow,
  StackPage,
} from '../../components/UI';
import { languageNames } from '../../constants/languageNames';
import { useAccount } from '../../contexts/Account';
import { useApiForm } from '../../hooks/useApiForm';
import { useFormat } from '../../hooks/useFormat';
import { showToast } from '../../services/toast';

function EditableDetails() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { name, mobileE164, mobileVerified, timeZone, language, region } = useAccount().business;
  const form = useApiForm(updateBusiness, {
    defaults: { name, mobileE164: format.phone(mobileE164), timeZone, language },
    refreshes: ['business'],
    onDone() {
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <StackPage title={t('more.links.BusinessDetails')} footer={<SaveButton form={form} />}>
      <BusinessFields
        control={form.control}
        region={region}
        mobileHint={t(mobileVerified ? 'businessDetails.verified' : 'businessDetails.unverified')}
      />
      <DiscardGuard when={form.hasUnsavedChanges} />
    </StackPage>
  );
}

function ReadOnlyDetails() {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, mobileE164, timeZone, language } = useAccount().business;
  return (
    <StackPage title={t('more.links.BusinessDetails')}>
      <Banner icon="lock-closed-outline" text={t('businessDetails.readOnly')} />
      <Column gap="none">
        <SettingsRow label={t('businessDetails.name')} detail={name} />
        <SettingsRow label={t('businessDetails.mobile')} detail={format.phone(mobileE164)} />
        <SettingsRow label={t('businessDetails.timeZone')} detail={cityOf(timeZone)} />
        <SettingsRow label={t('profile.language')} detail={languageNames[language]} last />
      </Column>
    </StackPage>
  );
}

export function BusinessDetailsScreen() {
  return useAccount().isAdmin ? <EditableDetails /> : <ReadOnlyDetails />;
}
