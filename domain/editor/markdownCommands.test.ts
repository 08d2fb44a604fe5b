import { insertLink, toggleBold, toggleLinePrefix } from './markdownCommands';

function selectRange(text, start, end = start) {
  return { text, selection: { start, end } };
}

describe('toggleLinePrefix', () => {
  it.each([
    ['prefixes the line of the cursor', selectRange('un\ndeux', 4), 'un\n- deux'],
    ['prefixes an empty first line', selectRange('\nun', 0), '- \nun'],
    ['prefixes every selected line', selectRange('un\ndeux\ntrois', 1, 5), '- un\n- deux\ntrois'],
    ['skips the blank line between paragraphs', selectRange('un\n\ndeux', 0, 8), '- un\n\n- deux'],
    ['replaces another prefix', selectRange('## un', 4), '- un'],
    ['removes the prefix that the line has', selectRange('- un', 3), 'un'],
  ])('%s', (_behaviour, input, expectedText) => {
    expect(toggleLinePrefix(input, '- ').text).toBe(expectedText);
  });
});

describe('toggleBold', () => {
  it('leaves a selected space outside the delimiters', () => {
    expect(toggleBold(selectRange('en laisse ici', 3, 10), 'gras').text).toBe('en **laisse** ici');
  });

  it('inserts and selects the placeholder when nothing is selected', () => {
    expect(toggleBold(selectRange('en ', 3), 'gras')).toEqual(selectRange('en **gras**', 5, 9));
  });

  it('removes the delimiters around the selection', () => {
    expect(toggleBold(selectRange('en **laisse**', 5, 11), 'gras').text).toBe('en laisse');
  });
});

describe('insertLink', () => {
  it('links the selection', () => {
    expect(insertLink(selectRange('voir ici', 5, 8), 'https://ge.ch', 'lien').text).toBe(
      'voir [ici](https://ge.ch)',
    );
  });

  it('delimits an address that contains a parenthesis', () => {
    expect(insertLink(selectRange('', 0), 'https://ge.ch/a)', 'lien').text).toBe(
      '[lien](<https://ge.ch/a)>)',
    );
  });
});
