import { StyleSheet } from 'react-native';

export const panelStyles = StyleSheet.create({
  title: { color: '#18181b', fontSize: 18, fontWeight: '700' },
  heading: { color: '#18181b', fontSize: 15, fontWeight: '700', marginTop: 10 },
  text: { color: '#3f3f46', fontSize: 13, lineHeight: 18 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  group: { gap: 4 },
  chip: { backgroundColor: '#ebecef', borderRadius: 8, paddingHorizontal: 10, paddingVertical: 7 },
  selectedChip: { backgroundColor: '#dbee69' },
  input: { borderColor: '#8a8a94', borderRadius: 8, borderWidth: 1, fontSize: 13, padding: 8 },
});
