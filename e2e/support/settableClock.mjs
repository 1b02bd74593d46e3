// Preloaded into the server, so that a test can move its clock. The clock runs on from each new time.
const realNow = Date.now;
let offset = 0;

Date.now = () => realNow() + offset;

process.on('message', ({ now }) => {
  offset = now - realNow();
  process.send('set');
});
process.channel?.unref();
