import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { indentationAt } from './indentation';

// The only way to type for someone that keeps their undo history.
const typeText = (text) => document.execCommand('insertText', false, text);

function keepIndentation(event) {
  const { inputType, target } = event;
  const indentation = inputType === 'insertLineBreak' && indentationAt(target.value, target.selectionStart);
  if (!indentation) return;
  event.preventDefault();
  typeText(`\n${indentation}`);
}

/** The browser holds the text. React would copy all of a long answer back into the page on every key. */
export function useEditor({ text, onChange, isCode }) {
  const ref = useRef(null);
  const [firstText] = useState(text);

  useLayoutEffect(() => {
    ref.current.value = firstText;
  }, [firstText]);

  useEffect(() => {
    const box = ref.current;
    if (isCode) box.addEventListener('beforeinput', keepIndentation);
    return () => box.removeEventListener('beforeinput', keepIndentation);
  }, [isCode]);

  const insert = useCallback((before, after = '') => {
    const box = ref.current;
    const { selectionStart, selectionEnd } = box;
    box.focus();
    typeText(before + box.value.slice(selectionStart, selectionEnd) + after);
    box.setSelectionRange(selectionEnd + before.length, selectionEnd + before.length);
  }, []);

  return { inputProps: { ref, onChangeText: onChange, dir: isCode ? 'ltr' : 'auto' }, insert };
}
