// npm runs this for a pack, for an install from git, and after an install in the checkout itself.
// Only the first two need the build.
const { npm_command: command, INIT_CWD: startedIn = '' } = process.env;
const inCheckout = `${startedIn}/`.startsWith(`${process.cwd()}/`);

if (!inCheckout || command === 'pack' || command === 'publish') await import('./build.mjs');
