import { useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { indentationAt } from './indentation';

// iOS curls quotes and joins dashes on every other keyboard.
const CODE_KEYBOARD = Platform.select({ ios: 'ascii-capable', default: 'default' });

/** The text input's props, and `insert(before, after)`, which types around the selection. */
export function useEditor({ text, onChange, isCode }) {
  const ref = useRef(null);
  const selection = useRef({ start: text.length, end: text.length });
  const wantedCaret = useRef(null);

  useLayoutEffect(() => {
    if (wantedCaret.current !== null) ref.current.setSelection(wantedCaret.current, wantedCaret.current);
    wantedCaret.current = null;
  });

  function replaceWith(head, tail) {
    wantedCaret.current = head.length;
    selection.current = { start: head.length, end: head.length };
    onChange(head + tail);
  }

  function takeTyping({ nativeEvent: { text: typed, selection: { start } = {} } }) {
    const isNewLine = isCode && typed.length === text.length + 1 && typed[start - 1] === '\n';
    if (!isNewLine) return onChange(typed);
    return replaceWith(typed.slice(0, start) + indentationAt(typed, start - 1), typed.slice(start));
  }

  return {
    inputProps: {
      ref,
      value: text,
      keyboardType: isCode ? CODE_KEYBOARD : 'default',
      onChange: takeTyping,
      onSelectionChange: ({ nativeEvent }) => (selection.current = nativeEvent.selection),
    },
    insert(before, after = '') {
      const { start, end } = selection.current;
      replaceWith(text.slice(0, start) + before + text.slice(start, end), after + text.slice(end));
    },
  };
}
