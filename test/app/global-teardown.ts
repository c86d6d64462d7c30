export default async function stopServerProcess(): Promise<void> {
  await globalThis.testServerProcess.stop();
}
