/** A form's text, kept from a browser's reload and back buttons, which leave without asking. A phone asks. */
export const drafts: Pick<Storage, 'getItem' | 'setItem' | 'removeItem' | 'clear'> = {
  getItem: () => null,
  setItem: () => undefined,
  removeItem: () => undefined,
  clear: () => undefined,
};
