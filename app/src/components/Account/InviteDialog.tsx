import { type Invite, INVITE_DAYS } from '@receptionist/contract';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useAccount } from '../../contexts/Account';
import { Button, Column, Dialog, Text } from '../UI';

interface Props {
  invite: Invite;
  onClose(): void;
}

export function InviteDialog({ invite: { code }, onClose }: Props) {
  const { t } = useTranslation();
  const { name } = useAccount().business;
  const [isCopied, setCopied] = useState(false);
  return (
    <Dialog
      icon="person-add-outline"
      title={t('team.codeTitle')}
      text={t('team.codeText', { days: INVITE_DAYS })}
      onClose={onClose}
    >
      <Text variant="heading" role={undefined} selectable centered style={styles.code}>
        {code}
      </Text>
      <Column gap="sm">
        {Platform.OS !== 'web' && (
          <Button
            icon="share-outline"
            label={t('team.share')}
            onPress={() => void Share.share({ message: t('team.invitation', { name, code }) })}
          />
        )}
        <Button
          kind="outlined"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={t(isCopied ? 'team.copied' : 'team.copy')}
          onPress={() => void setStringAsync(code).then(setCopied)}
        />
        <Button kind="text" label={t('common.close')} onPress={onClose} />
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingVertical: space.lg,
    borderRadius: radius.field,
    backgroundColor: colors.quiet,
    letterSpacing: 2,
  },
});
