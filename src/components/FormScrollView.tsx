import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

import { spacing } from '@/theme';

/** Leaves room for the field's padding and a line of error text. */
const INPUT_MARGIN = 2 * spacing.lg;

/** Keeps the focused input in view when the keyboard shortens the scroll view, which iOS does not do by itself. */
export function FormScrollView({ onLayout, onContentSizeChange, ...props }: Omit<ScrollViewProps, 'onScroll'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealFocusedInput() {
    const scrollView = scrollViewRef.current?.getNativeScrollRef();
    if (!scrollView || !Keyboard.isVisible()) return;
    // The result ignores the scroll offset. The callback does not run for an input outside the scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(scrollView, (_left, top, _width, height) => {
      const minOffset = top + height + INPUT_MARGIN - viewportRef.current.height;
      if (minOffset > viewportRef.current.offset) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  const handleKeyboardShown = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealFocusedInput();
        onLayout?.(event);
      }}
      onContentSizeChange={(width, height) => {
        revealFocusedInput();
        onContentSizeChange?.(width, height);
      }}
      {...props}
    />
  );
}
