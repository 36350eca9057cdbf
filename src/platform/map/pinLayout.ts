import type { MapPin } from '../views';

const TOUCH_SIZE = 44;
const HIGHLIGHT_SCALE = 1.3;
const CHARACTER_WIDTH = 8;

export interface PinLayout {
  shape: 'drop' | 'tag' | 'disc';
  caption: string;
  /** The width of a tag or the diameter of a disc, before `scale`. */
  bodyWidth: number;
  scale: number;
  /** The side of the square that contains the symbol, after `scale`. */
  size: number;
  /** The vertical position of the pin's coordinates in that square, from 0 (top) to 1. */
  anchorY: number;
}

export function computePinLayout({ count = 1, text = '', isHighlighted }: MapPin): PinLayout {
  const isDisc = count > 1;
  const caption = isDisc ? String(count) : text;
  const bodyWidth = Math.max(isDisc ? 30 : 26, caption.length * CHARACTER_WIDTH + 14);
  const scale = isHighlighted ? HIGHLIGHT_SCALE : 1;
  return {
    shape: isDisc ? 'disc' : text === '' ? 'drop' : 'tag',
    caption,
    bodyWidth,
    scale,
    size: Math.ceil(Math.max(TOUCH_SIZE, bodyWidth + 12) * scale),
    anchorY: isDisc ? 0.5 : 1,
  };
}
