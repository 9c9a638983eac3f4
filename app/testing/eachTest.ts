import { cleanup, configure } from '@testing-library/react-native';
import { endSession } from '../src/services/session';

configure({ asyncUtilTimeout: 15_000 });

// Replies from the real server arrive when they arrive, never inside `act`.
const { error } = console;
console.error = (...parts) =>
  /not wrapped in act/.test(String(parts[0])) ? undefined : error(...parts);

afterEach(async () => {
  cleanup();
  await endSession();
  jest.clearAllMocks();
});
