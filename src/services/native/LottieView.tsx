import NativeLottieView from 'lottie-react-native';
import type { ReactElement } from 'react';

import type { LottieViewProps } from '../platformServices';

export function LottieView({ source, loop, style, onFinish }: LottieViewProps): ReactElement {
  return (
    <NativeLottieView
      autoPlay
      source={source}
      loop={loop}
      style={style}
      onAnimationFinish={(isCancelled) => {
        if (!isCancelled) onFinish?.();
      }}
    />
  );
}
