import accounts from './accounts.json';
import billing from './billing.json';
import booking from './booking.json';
import calls from './calls.json';
import common from './common.json';
import dashboard from './dashboard.json';
import help from './help.json';
import messages from './messages.json';
import notifications from './notifications.json';
import settings from './settings.json';
import tickets from './tickets.json';

export const de = {
  ...common,
  ...accounts,
  ...calls,
  ...messages,
  ...dashboard,
  ...billing,
  ...notifications,
  ...settings,
  ...tickets,
  ...booking,
  ...help,
  problems: {
    ...common.problems,
    ...accounts.problems,
    ...calls.problems,
    ...messages.problems,
    ...dashboard.problems,
    ...billing.problems,
    ...notifications.problems,
    ...settings.problems,
    ...tickets.problems,
    ...booking.problems,
    ...help.problems,
  },
};
