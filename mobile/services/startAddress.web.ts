// What `+native-intent` does for a plain launch on a phone. It runs before the router reads the address.
if (location.pathname === `${process.env.EXPO_BASE_URL ?? ''}/`) history.replaceState(null, '', 'coupons');

export {};
