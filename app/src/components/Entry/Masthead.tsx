import { Image, StyleSheet } from 'react-native';
import logo from '../../../assets/icon.png';
import { radius, space } from '../../constants/theme';
import { Column, Text } from '../UI';

interface Props {
  title: string;
  text: string;
}

export function Masthead({ title, text }: Props) {
  return (
    <Column gap="xs" style={styles.masthead}>
      <Image source={logo} aria-hidden style={styles.logo} />
      <Text variant="title" centered>
        {title}
      </Text>
      <Text variant="detail" color="secondary" centered>
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', marginBottom: space.sm },
  logo: { width: 72, height: 72, borderRadius: radius.bubble, marginBottom: space.sm },
});
