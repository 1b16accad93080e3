import { createContext, useMemo, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SPACING } from '../../constants/tokens.js';

/** Holds the `fieldScroller` of the enclosing FormScreen. */
export const FieldScrollerContext = createContext(null);

/**
 * Keeps the focused field, and the first invalid one, inside a ScrollView's viewport. Spread
 * `scrollProps` on the ScrollView, and provide `fieldScroller` to its fields.
 */
export function useFormScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const stateRef = useRef({ offset: 0, height: 0, focusedField: null, handledSubmitCount: 0 });

  return useMemo(() => {
    function scrollToField(field) {
      field?.measureLayout(contentRef.current, (_x, top, _width, fieldHeight) => {
        const { offset, height } = stateRef.current;
        const minOffset = top + fieldHeight + SPACING.lg - height;
        const maxOffset = top - SPACING.lg;
        const nextOffset = Math.max(0, Math.min(Math.max(offset, minOffset), maxOffset));
        if (nextOffset !== offset) scrollRef.current?.scrollTo({ y: nextOffset });
      });
    }

    const scrollProps = {
      ref: scrollRef,
      contentRef,
      scrollEventThrottle: 32,
      onScroll({ nativeEvent }) {
        stateRef.current.offset = nativeEvent.contentOffset.y;
      },
      // The viewport shrinks after a field takes focus, when the keyboard has opened.
      onLayout({ nativeEvent }) {
        stateRef.current.height = nativeEvent.layout.height;
        scrollToField(stateRef.current.focusedField);
      },
    };

    const fieldScroller = {
      setFocusedField(field) {
        stateRef.current.focusedField = field;
        scrollToField(field);
      },
      /** Fields report in tree order, so only the first report of each submission counts. */
      reportInvalidField(field, message, submitCount) {
        if (submitCount === stateRef.current.handledSubmitCount) return;
        stateRef.current.handledSubmitCount = submitCount;
        AccessibilityInfo.announceForAccessibility(message);
        scrollToField(field);
      },
    };

    return { scrollProps, fieldScroller };
  }, []);
}
