export async function savePhoto(url: string, fileName: string): Promise<boolean> {
  const reply = await fetch(url);
  if (!reply.ok) throw new Error(`${url} answered ${reply.status}`);
  const href = URL.createObjectURL(await reply.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  return true;
}
