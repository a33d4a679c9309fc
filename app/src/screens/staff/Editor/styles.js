import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  labelledFields: { alignItems: 'flex-end' },
});
