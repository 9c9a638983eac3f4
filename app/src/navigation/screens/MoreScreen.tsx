import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Person } from '../../components/Account/Person';
import { SignOutButton } from '../../components/Account/SignOutButton';
import { Card, Icon, type IconName, Section, SettingsRow, TabPage, Tag } from '../../components/UI';
import { languageNames } from '../../constants/languageNames';
import { colors } from '../../constants/theme';
import { useAccount } from '../../contexts/Account';

const ICONS = {
  GoLive: 'radio-outline',
  Agent: 'headset-outline',
  Hours: 'time-outline',
  Booking: 'calendar-outline',
  Billing: 'card-outline',
  BusinessDetails: 'storefront-outline',
  Team: 'people-outline',
  Notifications: 'notifications-outline',
  Profile: 'language-outline',
  Help: 'help-circle-outline',
  DeleteAccount: 'trash-outline',
} as const satisfies Record<string, IconName>;

const STATUS_TONES = { draft: 'neutral', live: 'green', paused: 'amber' } as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, business, isAdmin } = useAccount();
  const link = (screen: keyof typeof ICONS) => ({
    icon: ICONS[screen],
    label: t(`more.links.${screen}`),
    onPress: () => navigation.navigate(screen),
  });
  return (
    <TabPage title={t('tabs.More')}>
      <Card onPress={() => navigation.navigate('Profile')}>
        <Person name={member.name} details={[business.name]}>
          <Icon name="chevron-forward" color={colors.secondary} />
        </Person>
      </Card>
      <Section title={t('more.receptionist')} holds="rows">
        {isAdmin && (
          <SettingsRow {...link('GoLive')}>
            <Tag label={t(`more.status.${business.status}`)} tone={STATUS_TONES[business.status]} />
          </SettingsRow>
        )}
        <SettingsRow {...link('Agent')} />
        <SettingsRow {...link('Hours')} />
        <SettingsRow {...link('Booking')} last />
      </Section>
      <Section title={t('more.business')} holds="rows">
        {isAdmin && <SettingsRow {...link('Billing')} />}
        <SettingsRow {...link('BusinessDetails')} />
        <SettingsRow {...link('Team')} last />
      </Section>
      <Section title={t('more.general')} holds="rows">
        <SettingsRow {...link('Notifications')} />
        <SettingsRow {...link('Profile')} detail={languageNames[member.language]} />
        <SettingsRow {...link('Help')} />
        <SettingsRow {...link('DeleteAccount')} destructive last />
      </Section>
      <SignOutButton />
    </TabPage>
  );
}
