// It belongs to one tab, so a name and a phone number do not stay behind on a shared computer.
export const drafts = window.sessionStorage;
