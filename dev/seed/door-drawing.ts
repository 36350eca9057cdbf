import { getCyclicItem } from './cyclic-item';

// The lengths are coprime, so consecutive variants differ in every colour.
const WALL_COLORS = ['#E8D5B5', '#D9E4DD', '#F0C9A8', '#CFDCEA', '#F2E3A9', '#E7C6C0', '#ECE9E2'];
const DOOR_COLORS = ['#7A4A2B', '#24504A', '#2F4468', '#7C2F2A', '#3B3B3F'];

const PLANT = `
  <path d="M92 790q-62-70-40-150q44 50 48 140q0-120 44-178q16 100-30 186q30-70 66-84q-8 60-56 90z" fill="#4C8A55"/>
  <path d="M58 780h104l-14 92h-76z" fill="#B5653F"/>`;
const WINDOW = `
  <rect x="-20" y="230" width="160" height="270" fill="#93AEBF" stroke="#F7F4EE" stroke-width="14"/>
  <path d="M20 230v270M60 230v270M100 230v270M0 365h140" stroke="#33363B" stroke-width="6"/>`;
const LAMP = `
  <circle cx="104" cy="290" r="58" fill="#FFF4C7" opacity=".45"/>
  <path d="M78 252h52l-8 76h-36z" fill="#FFEFB0" stroke="#33363B" stroke-width="7"/>
  <path d="M68 252l36-30 36 30z" fill="#33363B"/>`;

/** Returns a 720 × 960 SVG picture of a front door, which stands in for a courier's photo. */
export function drawDoorSvg(variant: number): string {
  const doorPanels = [238, 376].flatMap((x) => [
    `<rect x="${x}" y="222" width="106" height="270" rx="6"/>`,
    `<rect x="${x}" y="570" width="106" height="200" rx="6"/>`,
  ]);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="960">
  <linearGradient id="light" x2="1" y2="1">
    <stop stop-color="#FFF" stop-opacity=".2"/><stop offset="1" stop-opacity=".16"/>
  </linearGradient>
  <rect width="720" height="960" fill="${getCyclicItem(WALL_COLORS, variant)}"/>
  <rect y="700" width="720" height="140" opacity=".1"/>
  <rect y="840" width="720" height="120" fill="#A3A7AB"/>
  <path d="M120 840L60 960M600 840l60 120M0 920h720" stroke="#8C9094" stroke-width="4"/>
  <rect x="184" y="162" width="352" height="660" fill="#F7F4EE"/>
  <rect x="206" y="184" width="308" height="632" fill="${getCyclicItem(DOOR_COLORS, variant)}"/>
  <g fill-opacity=".16" stroke="#FFF" stroke-opacity=".14" stroke-width="5">${doorPanels.join('')}</g>
  <circle cx="484" cy="532" r="14" fill="#E4BE5C"/>
  <rect x="160" y="816" width="400" height="44" rx="4" fill="#CBCDCF"/>
  <rect x="588" y="368" width="68" height="56" fill="#FFF" transform="rotate(-7 622 396)"/>
  <rect x="570" y="404" width="108" height="84" rx="8" fill="#4A525C"/>
  <rect x="586" y="422" width="76" height="9" rx="4" fill="#22262B"/>
  <path d="M624 720v120" stroke="#E0B325" stroke-width="12"/>
  <rect x="578" y="610" width="92" height="116" rx="8" fill="#DADDE0" stroke="#9A9FA5" stroke-width="4"/>
  <rect x="596" y="634" width="56" height="24" rx="3" fill="#33363B"/>
  ${getCyclicItem([PLANT, WINDOW, LAMP + PLANT], variant)}
  <rect width="720" height="960" fill="url(#light)"/>
</svg>`;
}
