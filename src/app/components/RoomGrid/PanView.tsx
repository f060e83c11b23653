import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, Platform, ScrollView } from 'react-native';

import type { Point, Size } from './geometry';

export type PanViewHandle = { scrollTo: (offset: Point) => void };

type Props = {
  ref: Ref<PanViewHandle>;
  contentSize: Size;
  /** Receives only the axes that the event reports. */
  onScroll: (offset: Partial<Point>) => void;
  children: ReactNode;
};

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

const SCROLL_PROPS = { scrollEventThrottle: 16, bounces: false, overScrollMode: 'never', tabIndex: 0 } as const;
const BOTH_AXES_STYLE = { overflow: 'scroll' } as const;

/**
 * Pans on both axes with native scroll views, which consume the touch that pans or stops a fling and let a screen
 * reader scroll. Android's ScrollView has one axis, so two are nested there.
 */
export const PanView = ({ ref, contentSize, onScroll, children }: Props): ReactNode => {
  const outerRef = useRef<ScrollView>(null);
  const innerRef = useRef<ScrollView>(null);

  useImperativeHandle(ref, () => ({
    // Not animated: a tap during the animation would only stop it.
    scrollTo: (offset) => {
      outerRef.current?.scrollTo({ ...offset, animated: false });
      innerRef.current?.scrollTo({ x: offset.x, animated: false });
    },
  }));

  if (Platform.OS === 'android') {
    return (
      <ScrollView
        {...SCROLL_PROPS}
        ref={outerRef}
        onScroll={(event: ScrollEvent) => onScroll({ y: event.nativeEvent.contentOffset.y })}
      >
        <ScrollView
          {...SCROLL_PROPS}
          ref={innerRef}
          horizontal
          contentContainerStyle={contentSize}
          onScroll={(event: ScrollEvent) => onScroll({ x: event.nativeEvent.contentOffset.x })}
        >
          {children}
        </ScrollView>
      </ScrollView>
    );
  }
  return (
    <ScrollView
      {...SCROLL_PROPS}
      ref={outerRef}
      style={BOTH_AXES_STYLE}
      contentContainerStyle={contentSize}
      onScroll={(event: ScrollEvent) => onScroll(event.nativeEvent.contentOffset)}
    >
      {children}
    </ScrollView>
  );
};
