import lottie from 'lottie-web/build/player/lottie_light';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { LottieViewProps } from '../../../src/services/platformServices';

export function LottieView({ source, loop, style, onFinish }: LottieViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const handleComplete = useEffectEvent(() => onFinish?.());

  useEffect(() => {
    if (containerRef.current === null) return;
    const animation = lottie.loadAnimation({
      container: containerRef.current,
      // lottie-web mutates the animation data that it is given.
      animationData: structuredClone(source),
      loop,
    });
    animation.addEventListener('complete', () => handleComplete());
    return () => animation.destroy();
  }, [source, loop]);

  return (
    <View style={style}>
      <div ref={containerRef} aria-hidden style={{ position: 'absolute', inset: 0 }} />
    </View>
  );
}
