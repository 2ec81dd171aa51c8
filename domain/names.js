const LATIN = '[\\p{Script=Latin}\\d]';
const TITLE = '\\s?(님|씨|고객|디자이너)';

const asPattern = text => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

// Blanks a person's name in what someone wrote. Korean joins titles and
// particles to a name (민지님은), so only Latin words have edges. A name of one
// character is part of too many words, and counts only before a title.
export function withoutName(text, name) {
  // Few texts hold the name, and looking for its edges is the slow part.
  if (!new RegExp(asPattern(name), 'iu').test(text)) {
    return text;
  }
  const ending = name.length > 1 ? `(?!${LATIN})` : `(?=${TITLE})`;
  return text.replace(
    new RegExp(`(?<!${LATIN})${asPattern(name)}${ending}`, 'giu'),
    '…',
  );
}

export const withoutNamesOf = ({legalName, displayName}, text) =>
  withoutName(withoutName(text, legalName), displayName);
