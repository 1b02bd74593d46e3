import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

export interface SearchField {
  text: string;
  /** Goes up whenever the app replaces the text. The field is never written to while the diner types. */
  revision: number;
  /** What names are being searched for. It is '' once the text has been taken as a place. */
  query: string;
  /** From a tap on the field until the search ends. It outlasts the focus, which a tap on a result takes first. */
  composing: boolean;
  startComposing: () => void;
  stopComposing: () => void;
  type: (text: string) => void;
  replace: (text: string) => void;
  takeAsPlace: () => void;
}

export function useSearchField(onChange: () => void): SearchField {
  const [{ text, isPlace, revision }, setField] = useState({ text: '', isPlace: false, revision: 0 });
  const [composing, setComposing] = useState(false);

  const stopComposing = useCallback(() => {
    Keyboard.dismiss();
    setComposing(false);
  }, []);

  // Android's back button ends the search before it leaves the tab.
  useFocusEffect(
    useCallback(() => {
      if (!composing || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        stopComposing();
        return true;
      });
      return () => listener.remove();
    }, [composing, stopComposing]),
  );

  return {
    text,
    revision,
    query: isPlace ? '' : text.trim(),
    composing,
    startComposing: () => setComposing(true),
    stopComposing,
    type: (typed) => {
      // An input method reports the same text again when it commits a conversion.
      if (typed === text) return;
      if (typed) setComposing(true);
      onChange();
      setField((before) => ({ ...before, text: typed, isPlace: false }));
    },
    replace: (next) => {
      stopComposing();
      onChange();
      setField((before) => ({ text: next, isPlace: false, revision: before.revision + 1 }));
    },
    takeAsPlace: () => {
      stopComposing();
      setField((before) => ({ ...before, isPlace: true }));
    },
  };
}
