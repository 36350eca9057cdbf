import { toCanvas } from 'qrcode';
import { deviceSettings } from './deviceSettings';
import { loadDoorImage } from './doorImage';
import { recordSystemEvent } from './systemEvents';

const WIDTH = 480;
const HEIGHT = 854;
const FRAME_INTERVAL_MS = 200;
const CODE_VISIBLE_MS = 2000;
const CODE_SIZE = 170;
const DOOR_VARIANT = 17;

let latestStream: MediaStream | null = null;
let presentedCode: { image: HTMLCanvasElement; untilMs: number } | null = null;

/** Holds a receipt with this QR code in front of the simulated camera for a moment. */
export async function presentCodeToCamera(code: string): Promise<void> {
  if (!latestStream?.active) return recordSystemEvent({ type: 'camera_inactive' });
  const image = await toCanvas(code, { width: CODE_SIZE, margin: 2 });
  presentedCode = { image, untilMs: performance.now() + CODE_VISIBLE_MS };
}

function createContext(): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  return canvas.getContext('2d') as CanvasRenderingContext2D;
}

async function drawBackground(): Promise<HTMLCanvasElement> {
  const context = createContext();
  context.filter = 'blur(5px) brightness(0.5)';
  context.drawImage(await loadDoorImage(DOOR_VARIANT), -90, -20, WIDTH + 180, HEIGHT + 40);
  return context.canvas;
}

function drawReceipt(context: CanvasRenderingContext2D, codeImage: HTMLCanvasElement): void {
  context.save();
  context.translate(WIDTH / 2, HEIGHT * 0.41);
  context.scale(0.8, 0.8);
  context.rotate(-0.04);
  context.fillStyle = '#FFFFFF';
  context.fillRect(-100, -130, 200, 236);
  context.fillStyle = '#0B1F3A';
  context.fillRect(-100, -130, 200, 34);
  context.drawImage(codeImage, -CODE_SIZE / 2, -CODE_SIZE / 2 + 4);
  context.restore();
}

async function openSimulatedStream(): Promise<MediaStream> {
  const background = await drawBackground();
  const context = createContext();
  const stream = context.canvas.captureStream();
  for (const track of stream.getTracks()) {
    // expo-camera mirrors a track that does not say it faces away from the user.
    const settings = { ...track.getSettings(), facingMode: 'environment' };
    track.getSettings = () => settings;
  }
  latestStream = stream;
  presentedCode = null;
  const drawFrame = (): void => {
    context.drawImage(background, 0, 0);
    if (presentedCode && performance.now() < presentedCode.untilMs) {
      drawReceipt(context, presentedCode.image);
    }
    if (stream.active) setTimeout(drawFrame, FRAME_INTERVAL_MS);
  };
  drawFrame();
  return stream;
}

/** Replaces the browser's video device and its permission. expo-camera and its decoder stay real. */
export function installCamera(): void {
  const { mediaDevices, permissions } = navigator;
  const openWebcamStream = mediaDevices.getUserMedia.bind(mediaDevices);
  const queryPermission = permissions.query.bind(permissions);

  mediaDevices.getUserMedia = async (constraints) => {
    const { camera } = deviceSettings.getState();
    if (camera === 'denied') throw new DOMException('Permission denied', 'NotAllowedError');
    return camera === 'webcam' ? openWebcamStream(constraints) : openSimulatedStream();
  };
  permissions.query = async (descriptor) => {
    const { camera } = deviceSettings.getState();
    if (descriptor.name !== 'camera' || camera === 'webcam') return queryPermission(descriptor);
    return { state: camera === 'denied' ? 'denied' : 'granted' } as PermissionStatus;
  };
}
