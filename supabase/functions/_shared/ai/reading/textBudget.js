import { fileRefusal, MAX_DOCUMENT_PAGES } from '../../rules/documents.js';

const CHARS_PER_PAGE = 4000;

/** Returns a function to call with each piece of text read. It ends the reading once there is too much. */
export function textBudget() {
  let charsLeft = MAX_DOCUMENT_PAGES * CHARS_PER_PAGE;
  return (text) => {
    charsLeft -= text.length;
    if (charsLeft < 0) throw fileRefusal('file_too_long');
  };
}
