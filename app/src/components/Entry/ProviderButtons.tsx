import { loginWithProvider } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { useProviderSignIn } from '../../hooks/useProviderSignIn';
import { callApi } from '../../services/api';
import { beginSession } from '../../services/session';
import { Button, Column, ErrorText } from '../UI';
import { OrDivider } from './OrDivider';

/** One button for each provider that the operator has set up. */
export function ProviderButtons() {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { providers, start, isBusyWith, problem } = useProviderSignIn(async (body) =>
    beginSession(await callApi(loginWithProvider, { body })),
  );
  if (providers.length === 0) return null;
  return (
    <Column>
      <OrDivider />
      <ErrorText>{problem}</ErrorText>
      {providers.map((provider) => (
        <Button
          key={provider}
          kind="outlined"
          icon={`logo-${provider}`}
          label={t('signIn.continueWith', { provider: t(`signIn.providers.${provider}`) })}
          busy={isBusyWith(provider)}
          disabled={!isOnline}
          onPress={() => start(provider)}
        />
      ))}
    </Column>
  );
}
