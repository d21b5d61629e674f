import type { ReactElement } from 'react';

import type { ScreenProps } from '../../../navigation/types';
import { PinHolderList } from './PinHolderList';

export function ClassPinsScreen({ route }: ScreenProps<'ClassPins'>): ReactElement {
  return <PinHolderList title={route.params.className} classId={route.params.classId} />;
}
