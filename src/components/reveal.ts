import {createContext, type RefObject, useCallback, useContext, useEffect, useRef} from 'react';
import type {ScrollView, View} from 'react-native';

const MARGIN = 10;

type Reveal = (view: View) => void;

export const RevealContext = createContext<Reveal>(() => {});

type Revealer = {
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  reveal: Reveal;
};

/** For a scrolling page. Of the views that ask in one render, it scrolls to the first. */
export function useRevealer(): Revealer {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const asked = useRef(false);
  const reveal = useCallback((view: View) => {
    if (content.current && !asked.current) {
      asked.current = true;
      setTimeout(() => (asked.current = false));
      view.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({y: y - MARGIN}));
    }
  }, []);
  return {scroller, content, reveal};
}

/** A ref for a view that its page scrolls to whenever `wanted` becomes true. */
export function useRevealed(wanted: boolean): RefObject<View | null> {
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (wanted && view.current) {
      reveal(view.current);
    }
  }, [wanted, reveal]);
  return view;
}
