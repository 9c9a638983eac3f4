import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StaffNote } from '../../components/Agent/StaffNote';
import { Column, SettingsRow, StackPage } from '../../components/UI';

const LINKS = [
  { screen: 'TransferRules', icon: 'git-branch-outline' },
  { screen: 'Documents', icon: 'document-text-outline' },
  { screen: 'Booking', icon: 'calendar-outline' },
] as const;

export function AgentScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackPage title={t('agentSettings.title')}>
      <StaffNote />
      <Column gap="none">
        {LINKS.map(({ screen, icon }) => (
          <SettingsRow
            key={screen}
            icon={icon}
            label={t(`agentSettings.${screen}.label`)}
            detail={t(`agentSettings.${screen}.detail`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Column>
    </StackPage>
  );
}
