// On a phone, `+native-intent` chooses the first address.
export {};
