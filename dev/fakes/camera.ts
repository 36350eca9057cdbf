import { create as createQrCode, toCanvas } from 'qrcode';
import { deviceSettings } from './deviceSettings';
import { loadDoorImage } from './doorImage';
import { recordSystemEvent } from './systemEvents';

const WIDTH = 480;
const HEIGHT = 854;
const FRAME_INTERVAL_MS = 200;
const CODE_VISIBLE_MS = 2000;
const MIN_CODE_SIZE = 170;
const MIN_MODULE_SIZE = 4;
const QUIET_ZONE_MODULES = 2;
const RECEIPT_PADDING = 15;
const RECEIPT_HEADER_HEIGHT = 34;
const DOOR_VARIANT = 17;

let latestStream: MediaStream | null = null;
let presentedReceipt: { codeImages: HTMLCanvasElement[]; untilMs: number } | null = null;

function drawCode(code: string): Promise<HTMLCanvasElement> {
  const moduleCount = createQrCode(code).modules.size + 2 * QUIET_ZONE_MODULES;
  const width = Math.max(MIN_CODE_SIZE, moduleCount * MIN_MODULE_SIZE);
  return toCanvas(code, { width, margin: QUIET_ZONE_MODULES });
}

/** Holds a receipt with these QR codes in front of the simulated camera for a moment. */
export async function presentCodeToCamera(...codes: string[]): Promise<void> {
  if (!latestStream?.active) return recordSystemEvent({ type: 'camera_inactive' });
  const codeImages = await Promise.all(codes.map(drawCode));
  presentedReceipt = { codeImages, untilMs: performance.now() + CODE_VISIBLE_MS };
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

function drawReceipt(context: CanvasRenderingContext2D, codeImages: HTMLCanvasElement[]): void {
  const cellSize = Math.max(...codeImages.map(({ width }) => width)) + 2 * RECEIPT_PADDING;
  const height = RECEIPT_HEADER_HEIGHT + cellSize * codeImages.length;
  context.save();
  context.translate(WIDTH / 2, HEIGHT * 0.4);
  context.scale(0.8, 0.8);
  context.rotate(-0.04);
  context.translate(-cellSize / 2, -height / 2);
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, cellSize, height);
  context.fillStyle = '#0B1F3A';
  context.fillRect(0, 0, cellSize, RECEIPT_HEADER_HEIGHT);
  codeImages.forEach((image, index) => {
    const inset = (cellSize - image.width) / 2;
    context.drawImage(image, inset, RECEIPT_HEADER_HEIGHT + index * cellSize + inset);
  });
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
  presentedReceipt = null;
  const drawFrame = (): void => {
    context.drawImage(background, 0, 0);
    if (presentedReceipt && performance.now() < presentedReceipt.untilMs) {
      drawReceipt(context, presentedReceipt.codeImages);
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
