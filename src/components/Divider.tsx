import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../context/ThemeContext';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
