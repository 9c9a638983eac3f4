import { render, type RenderOptions } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openBusiness as openOnServer, type TestUser } from '../../testing/apiClient';
import { App } from '../src/navigation/App';
import { serverAddress } from '../src/services/serverAddress';
import { beginSession } from '../src/services/session';

export const openBusiness = (details?: object) => openOnServer(serverAddress, details);

/** The whole app against the real server, signed in as `user` and opened by a deep link to `path`. */
export async function renderApp(user?: TestUser, path = '', wrapper?: RenderOptions['wrapper']) {
  if (user) await beginSession(user.tokens);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`aireceptionist://${path}`);
  return render(<App />, { wrapper });
}
