import { drawDoorSvg } from '../seed/door-drawing';

export async function loadDoorImage(variant: number): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(drawDoorSvg(variant))}`;
  await image.decode();
  return image;
}
