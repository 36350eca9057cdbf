import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toBuffer } from 'qrcode';
import sharp from 'sharp';
import { getLaunchOptions } from './testing/chromium';
import { confirmDelivery, pressOrderAction, waitForVisits } from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';

// One JPEG image is a valid Motion JPEG video, which Chromium loops.
const VIDEO_PATH = join(tmpdir(), `constancia-camera-${process.pid}.mjpeg`);

test.use({
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
});
test.afterAll(() => rm(VIDEO_PATH, { force: true }));

test('the real camera decoder reads a QR code from a fake video device', async ({
  team,
  server,
  openPhone,
}) => {
  const order = await team.createOrder({ status: 'en_route' });
  await sharp(await toBuffer(order.qrValue, { width: 480, margin: 12 }))
    .resize(640, 480, { fit: 'contain', background: 'grey' })
    .jpeg()
    .toFile(VIDEO_PATH);

  const phone = await openPhone(team.courier, {
    permissions: ['camera'],
    device: { camera: 'webcam' },
  });
  await pressOrderAction(phone, 'Deliver');
  await phone.page.getByRole('radio', { name: 'Holder' }).click();
  await confirmDelivery(phone);
  expect(await waitForVisits(server, team.courier, 1)).toMatchObject([
    { scan_method: 'camera', scanned_value: order.qrValue },
  ]);
});
