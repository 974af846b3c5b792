/** Runs the real upload server and page on loopback, with a temporary library, until it is interrupted. */
import { runCleanup } from '../../test/cleanup';
import { createSampleServices } from '../../test/upload/createSampleServices';
import { turnOnUpload } from '../../test/upload/startUploadServer';

async function serveUploadPage() {
  const services = await createSampleServices();
  const { origin, code } = await turnOnUpload(services);
  console.log(`Upload page: ${origin}\nCode:        ${code}\nSigned in:   ${origin}/#code=${code}`);
  console.log(`Library:     ${services.adapters.rootDirectory} (removed on exit)`);
  // The listeners stay, because npm and tsx each forward the signal again.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await runCleanup();
}

serveUploadPage();
