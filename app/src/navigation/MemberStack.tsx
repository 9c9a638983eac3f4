import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAccount } from '../contexts/Account';
import { guardedScreen, stackOptions } from './appearance';
import type { MemberRoutes } from './routes';
import { AgentScreen } from './screens/AgentScreen';
import { BillingLogScreen } from './screens/BillingLogScreen';
import { BillingScreen } from './screens/BillingScreen';
import { BookingScreen } from './screens/BookingScreen';
import { BusinessDetailsScreen } from './screens/BusinessDetailsScreen';
import { CallDetailScreen } from './screens/CallDetailScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DocumentScreen } from './screens/DocumentScreen';
import { DocumentsScreen } from './screens/DocumentsScreen';
import { GoLiveScreen } from './screens/GoLiveScreen';
import { HelpScreen } from './screens/HelpScreen';
import { HoursScreen } from './screens/HoursScreen';
import { InvoiceScreen } from './screens/InvoiceScreen';
import { InvoicesScreen } from './screens/InvoicesScreen';
import { LedgerScreen } from './screens/LedgerScreen';
import { MessageDetailScreen } from './screens/MessageDetailScreen';
import { NewTicketScreen } from './screens/NewTicketScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';
import { OverageLimitScreen } from './screens/OverageLimitScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { TeamScreen } from './screens/TeamScreen';
import { TicketDetailScreen } from './screens/TicketDetailScreen';
import { TransferRuleScreen } from './screens/TransferRuleScreen';
import { TransferRulesScreen } from './screens/TransferRulesScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<MemberRoutes>();

export function MemberStack() {
  const { isAdmin } = useAccount();
  return (
    <Stack.Navigator screenOptions={stackOptions} screenLayout={guardedScreen}>
      <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      <Stack.Screen name="CallDetail" component={CallDetailScreen} />
      <Stack.Screen name="MessageDetail" component={MessageDetailScreen} />
      <Stack.Screen name="Ledger" component={LedgerScreen} />
      <Stack.Screen name="NewTicket" component={NewTicketScreen} />
      <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
      <Stack.Screen name="Agent" component={AgentScreen} />
      <Stack.Screen name="TransferRules" component={TransferRulesScreen} />
      <Stack.Screen name="Documents" component={DocumentsScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
      <Stack.Screen name="Hours" component={HoursScreen} />
      <Stack.Screen name="Booking" component={BookingScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      {isAdmin && (
        <>
          <Stack.Screen name="GoLive" component={GoLiveScreen} />
          <Stack.Screen name="TransferRule" component={TransferRuleScreen} />
          <Stack.Screen name="Billing" component={BillingScreen} />
          <Stack.Screen name="OverageLimit" component={OverageLimitScreen} />
          <Stack.Screen name="Invoices" component={InvoicesScreen} />
          <Stack.Screen name="Invoice" component={InvoiceScreen} />
          <Stack.Screen name="BillingLog" component={BillingLogScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
