import { Image, StyleSheet } from 'react-native';
import { radius, space } from '@/theme';

export function Logo() {
  return <Image aria-hidden alt="" source={require('@/assets/logo.png')} style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { width: 64, height: 64, borderRadius: radius.dialog, marginTop: space.gutter },
});
