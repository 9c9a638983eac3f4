import { linkIdentity, listIdentities, unlinkIdentity } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useApiAction } from '../../hooks/useApiAction';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOnline } from '../../hooks/useOnline';
import { useProviderSignIn } from '../../hooks/useProviderSignIn';
import { callApi } from '../../services/api';
import { refreshAfter } from '../../services/queryClient';
import { Button, Column, ErrorText, Icon, Loaded, Row, Section, Text } from '../UI';

/** The providers with which this member can sign in, or could. */
export function LinkedAccounts() {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const identities = useApiQuery(listIdentities);
  const unlink = useApiAction(unlinkIdentity, { refreshes: ['team'] });
  const { providers, start, isBusyWith, problem } = useProviderSignIn(async (body) => {
    await callApi(linkIdentity, { body });
    // A first load that is still under way would not be repeated by the refresh.
    await identities.refetch();
    await refreshAfter('team');
  });
  if (providers.length === 0) return null;
  return (
    <Section title={t('profile.linked.title')}>
      <ErrorText>{problem}</ErrorText>
      <Loaded query={identities} shape={[44]}>
        {({ items }) =>
          providers.map((provider) => {
            const linked = items.find((identity) => identity.provider === provider);
            const name = t(`signIn.providers.${provider}`);
            const action = linked ? 'unlink' : 'link';
            return (
              <Row key={provider}>
                <Icon name={`logo-${provider}`} size={24} />
                <Column gap="none" grow>
                  <Text variant="row">{name}</Text>
                  <Text variant="detail" color="secondary" numberOfLines={1}>
                    {linked?.email ?? t(linked ? 'profile.linked.yes' : 'profile.linked.no')}
                  </Text>
                </Column>
                <Button
                  compact
                  kind="outlined"
                  label={t(`profile.linked.${action}`)}
                  aria-label={t(`profile.linked.${action}Name`, { provider: name })}
                  busy={isBusyWith(provider)}
                  disabled={!isOnline || unlink.isPending}
                  onPress={() =>
                    linked ? unlink.mutate({ params: { provider } }) : start(provider)
                  }
                />
              </Row>
            );
          })
        }
      </Loaded>
    </Section>
  );
}
